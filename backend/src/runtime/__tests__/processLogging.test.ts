import { spawnSync } from 'node:child_process';

import { expect, it } from 'vitest';

const SCRIPT = `
  import { createLogger } from '../logger.ts';
  import { captureProcessOutput } from '../processLogging.ts';

  captureProcessOutput(createLogger('info'));
  console.trace(Object.assign(new Error('Connection lost'), { detail: 'Row has lupin' }));
  console.error('Retrying for %s', 'ana@example.com');
  process.emitWarning('Deprecated');
  setTimeout(() => Promise.reject(new Error('Unexpected')));
`;

it('logs console output, warnings and uncaught errors as JSON without personal data', () => {
  const nodeArguments = ['--import', 'tsx', '--input-type', 'module', '--eval', SCRIPT];
  const { status, stdout, stderr } = spawnSync(process.execPath, nodeArguments, {
    cwd: import.meta.dirname,
    encoding: 'utf8',
  });

  expect({ status, stderr }).toEqual({ status: 1, stderr: '' });
  const entries = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.map(({ err, text }) => err?.stack ?? text).sort()).toEqual(
    ['Deprecated', 'Connection lost', 'Unexpected', 'Retrying for [address]'].map((text) =>
      expect.stringContaining(text)
    )
  );
  expect(stdout).not.toContain('lupin');
});
