import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { closeOnSignal, exitWithStartupError, type Analyzer } from '@dishvane/backend';
import qrcode from 'qrcode-terminal';

import { ensureDatabase, getDevDatabaseUrl } from './databases';
import { startDevServer } from './devServer';
import { startExpoServer } from './expoServer';
import { ResourceStack } from './resourceStack';

const DEFAULT_PORTS = { PORT: 4000, APP_PORT: 8081 };
const SHUTDOWN_TIMEOUT_MS = 3000;

function printLine(line: string): void {
  process.stdout.write(`${line}\n`);
}

async function getFreePort(variableName: keyof typeof DEFAULT_PORTS): Promise<number> {
  const portText = process.env[variableName] || DEFAULT_PORTS[variableName];
  try {
    const probe = createServer().listen(Number(portText));
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return Number(portText);
  } catch (cause) {
    const message = `Port ${portText} is not available. Stop the program that uses it, or set ${variableName} to another port.`;
    throw new Error(message, { cause });
  }
}

function printInstructions(appPort: number, apiPort: number, usageHint: string): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const phoneUrl = lanAddress && `exp://${lanAddress}:${appPort}`;
  if (phoneUrl) qrcode.generate(phoneUrl, { small: true }, printLine);
  printLine(`Dishvane is running. Press Ctrl-C to stop it.

  Browser  http://localhost:${appPort}
  Phone    ${phoneUrl ? `scan the code above, or open ${phoneUrl} in Expo Go on the same Wi-Fi` : 'join a network and start again'}
  API      http://localhost:${apiPort} (described at /openapi.json)

Sign in with any email address: its code appears here.
${usageHint}
`);
}

/** Runs the database migrations, API, worker, SMTP inbox and Expo dev server until Ctrl-C. */
export async function runDevEnvironment(usageHint: string, analyzer?: Analyzer): Promise<void> {
  const resources = new ResourceStack();
  closeOnSignal(resources, SHUTDOWN_TIMEOUT_MS);
  try {
    const apiPort = await getFreePort('PORT');
    const appPort = await getFreePort('APP_PORT');
    const databaseUrl = getDevDatabaseUrl();
    await ensureDatabase(databaseUrl);

    printLine('Starting the server and the app…');
    const [expoServer] = await Promise.all([
      startExpoServer(appPort, apiPort).then((server) => resources.add(server)),
      startDevServer({
        port: apiPort,
        databaseUrl,
        analyzer,
        // A phone reaches the API over the local network.
        settings: { HOST: '0.0.0.0' },
        onCode: (email, code) => printLine(`Sign-in code for ${email}: ${code}`),
      }).then((server) => resources.add(server)),
    ]);
    printInstructions(appPort, apiPort, usageHint);
    await expoServer.exited;
    // Stops the rest if the Expo dev server ends first.
    process.kill(process.pid, 'SIGTERM');
  } catch (error) {
    await resources.close();
    exitWithStartupError(error);
  }
}
