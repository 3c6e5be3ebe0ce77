import { setTimeout as sleep } from 'node:timers/promises';

// A cold trigger on a busy machine takes this long. A passing check never waits it out.
const PATIENCE = 60_000;

/** Repeats `check` until it stops throwing, and gives what it returns. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
