import { writeFile } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const NICE_INCREMENT = 5;
/** A session yields to every other program, so a higher value lets scans time out beside them. */
const SESSION_NICE_VALUE = 3;
/** Linux allows unprivileged processes one change of an autogroup per 100 ms in total. */
const AUTOGROUP_RETRY_DELAY_MS = 100;

/**
 * Linux with autogroup scheduling compares nice values only within a session, and each analysis
 * process has its own (sched(7)). Other systems have no such file.
 */
async function lowerSessionPriority(): Promise<void> {
  try {
    await writeFile('/proc/self/autogroup', String(SESSION_NICE_VALUE));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EAGAIN') return;
    await sleep(AUTOGROUP_RETRY_DELAY_MS);
    await lowerSessionPriority();
  }
}

/** Lets requests go first on a saturated machine. Call it before any threads are started. */
export function lowerProcessPriority(): void {
  setPriority(Math.min(getPriority() + NICE_INCREMENT, constants.priority.PRIORITY_LOW));
  // Without a parent's IPC channel, the session is that of the user's shell.
  if (process.connected) void lowerSessionPriority();
}
