import { onlineManager } from '@tanstack/react-query';

import { SECOND } from '@domain/durations';

import { Failure } from './failure';
import type { Feed } from './feeds';

const DEADLINE = 15 * SECOND;

/** Without a network, Firestore waits for ever rather than fail. */
function withDeadline<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('unreachable')), DEADLINE);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A feed's first answer. */
export async function readOnce<Data>(feed: Feed<Data>): Promise<Data> {
  let stop: (() => void) | undefined;
  try {
    return await withDeadline(
      new Promise<Data>((resolve, reject) => {
        stop = feed.listen(resolve, reject);
      }),
    );
  } finally {
    stop?.();
  }
}

/** For a write that nothing on the phone keeps: offline it fails, rather than die with the app. */
export async function writeNow(write: () => Promise<void>): Promise<void> {
  if (!onlineManager.isOnline()) throw new Failure('unreachable');
  await withDeadline(write());
}
