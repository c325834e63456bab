// Replaces the analysis process in the fault tests. A photo carries its script after the JPEG data.
import { existsSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { serveAnalyzer } from '../../analysis/serveAnalyzer';
import { buildMenu } from './buildMenu';

serveAnalyzer(async ({ images: [image] }, { onStage }) => {
  const { stage, fault, releasePath, pidPath } = JSON.parse(image.subarray(image.lastIndexOf('{')));
  if (pidPath) writeFileSync(pidPath, String(process.pid));
  if (stage === 'matching') onStage(stage);
  if (fault === 'print') process.stderr.write('Warning:\n  chef@example.com\n');
  if (fault === 'crash') process.kill(process.pid, 'SIGKILL');
  // Blocks the event loop, as a native call that never returns would.
  if (fault === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 120_000);
  while (releasePath && !existsSync(releasePath)) await sleep(20);
  return buildMenu();
});
