import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';

import type { Callable } from '../../functions/src/callable';

/**
 * One plain write and nothing else: what the benchmark holds other calls against. Given a plan,
 * it writes to that, so that the plan's listeners hear of it.
 */
export function floor(): Callable {
  return onCall<unknown>(async ({ data }) => {
    const path = typeof data === 'string' ? `plans/${data}` : 'bench/floor';
    await getFirestore().doc(path).set({ createdAt: Date.now() }, { merge: true });
  });
}
