// Runs the `analyze` command from a bundle of the current sources, which loads several times faster
// than they do. This file is JavaScript, so that only a rebuild has to load tsx.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(import.meta.dirname, '../.cache/analyze');
const SOURCE_PATHS = ['backend/build', 'backend/src', 'packages', 'package-lock.json'];
const IGNORED_NAME_PATTERN = /^(?:\.|(?:__tests__|node_modules|training)$)/;
/** An obsolete bundle stays this long, as a running command may still import its chunks. */
const BUNDLE_RETENTION_MS = 3_600_000;

/** Returns the path, size and modification time of each file in `sourcePath`. */
function listFileVersions(sourcePath) {
  const stats = fs.statSync(sourcePath);
  if (!stats.isDirectory()) return [`${sourcePath} ${stats.size} ${stats.mtimeMs}`];
  return fs
    .readdirSync(sourcePath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listFileVersions(path.join(sourcePath, name)));
}

function deleteObsoleteBundles() {
  for (const name of fs.readdirSync(CACHE_DIRECTORY)) {
    const directory = path.join(CACHE_DIRECTORY, name);
    const ageMs = Date.now() - fs.statSync(directory, { throwIfNoEntry: false })?.mtimeMs;
    if (ageMs > BUNDLE_RETENTION_MS) fs.rmSync(directory, { recursive: true, force: true });
  }
}

/** The final rename is atomic, so concurrent commands never import a partial bundle. */
async function writeBundle(bundleDirectory) {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  deleteObsoleteBundles();
  const temporaryDirectory = fs.mkdtempSync(bundleDirectory);
  try {
    const { bundleServer } = await import('./bundleServer.ts');
    await bundleServer(path.join(temporaryDirectory, 'bundle'));
    fs.renameSync(path.join(temporaryDirectory, 'bundle'), bundleDirectory);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

const versions = SOURCE_PATHS.flatMap((name) => listFileVersions(path.join(ROOT_DIRECTORY, name)));
const sourceHash = createHash('sha1').update(versions.join()).digest('hex');
const bundlePath = path.join(CACHE_DIRECTORY, sourceHash, 'analyze.js');

if (!fs.existsSync(bundlePath)) {
  await import('tsx');
  // A system call fails in a read-only checkout, or if a concurrent command wrote the bundle first.
  await writeBundle(path.dirname(bundlePath)).catch((error) => {
    if (!error.syscall) throw error;
  });
}
await import(fs.existsSync(bundlePath) ? pathToFileURL(bundlePath).href : '../src/cli/main.ts');
