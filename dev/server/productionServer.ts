import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { Closeable } from '@dishvane/backend';
import { bundleServer } from '@dishvane/backend/bundle';

import { signInWithInbox, type SignedInClient } from './apiClient';
import { createTemporaryDatabase } from './databases';
import { DEV_SETTINGS } from './devServer';
import { startInbox, type Inbox } from './inbox';
import { ResourceStack } from './resourceStack';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
/** The packages that Node can resolve from backend/dist. Nested ones come with their parents. */
const RESOLVABLE_PACKAGE_PATTERN = /^(backend\/)?node_modules\/(@[^/]+\/)?[^/]+$/;

type Environment = Record<string, string | undefined>;

/** `close` sends SIGKILL. */
export interface ServerProcess extends Closeable {
  url: string;
  child: ChildProcess;
  outputLines: string[];
  exitCode: Promise<unknown>;
  signIn(email?: string): Promise<SignedInClient>;
}

export interface Deployment extends Closeable {
  databaseUrl: string;
  /** Rejects with the process's output if it exits during start-up. */
  startProcess(settings?: Environment, commandPrefix?: string[]): Promise<ServerProcess>;
}

/** Links into `directory` the packages that `npm ci --omit=dev --workspace backend` installs. */
async function linkProductionDependencies(directory: string): Promise<void> {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['ls', '--package-lock-only', '--omit=dev', '--workspace=backend', '--all', '--parseable'],
    { cwd: ROOT_DIRECTORY }
  );
  const locations = stdout.split('\n').map((line) => path.relative(ROOT_DIRECTORY, line));
  for (const location of new Set(locations)) {
    if (!RESOLVABLE_PACKAGE_PATTERN.test(location)) continue;
    await mkdir(path.join(directory, location, '..'), { recursive: true });
    await symlink(path.join(ROOT_DIRECTORY, location), path.join(directory, location));
  }
  await writeFile(path.join(directory, 'package.json'), JSON.stringify({ type: 'module' }));
}

async function spawnServer(
  [command = '', ...commandArguments]: string[],
  environment: Environment,
  inbox: Inbox
): Promise<ServerProcess> {
  const child = spawn(command, commandArguments, { env: environment });
  const exitCode = once(child, 'exit').then(([code]: unknown[]) => code);
  const outputLines: string[] = [];
  const port = await new Promise<string | undefined>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        if (line.includes('"server started"')) resolve(/"port":(\d+)/.exec(line)?.[1]);
      });
    }
    child.on('close', (code) => reject(new Error(`Exit code ${code}: ${outputLines.join('\n')}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    child,
    outputLines,
    exitCode,
    signIn: (email) => signInWithInbox(url, inbox, email),
    async close() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}

/**
 * Builds the production server in a temporary directory that has only its production dependencies,
 * with a temporary database and a local inbox. `analysisModulePath` replaces the analysis process.
 */
export function createDeployment(analysisModulePath?: string): Promise<Deployment> {
  return ResourceStack.open(async (resources) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'dishvane-'));
    resources.add({ close: () => rm(directory, { recursive: true }) });
    await linkProductionDependencies(directory);
    const outputDirectory = path.join(directory, 'backend/dist');
    await bundleServer(outputDirectory, analysisModulePath);

    const { url: databaseUrl } = resources.add(await createTemporaryDatabase());
    const inbox = resources.add(await startInbox());
    const environment = {
      ...process.env,
      ...DEV_SETTINGS,
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      HOST: '127.0.0.1',
    };

    async function startProcess(settings: Environment = {}, commandPrefix: string[] = []) {
      const command = [...commandPrefix, process.execPath, path.join(outputDirectory, 'main.js')];
      // Keeps a linked package from resolving its imports in the checkout's node_modules.
      const NODE_OPTIONS = `--preserve-symlinks ${settings.NODE_OPTIONS ?? ''}`;
      return resources.add(
        await spawnServer(command, { ...environment, ...settings, NODE_OPTIONS }, inbox)
      );
    }
    return { databaseUrl, startProcess };
  });
}
