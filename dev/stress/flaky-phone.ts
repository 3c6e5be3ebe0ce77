import { randomUUID } from 'node:crypto';

import { Failure } from '@/api/failure';
import { openSavedData, type KeyValueStorage } from '@/api/saved-data';
import { createSwipeQueue, type SwipeQueue } from '@/swipes/swipe-queue';
import type { CallAnswer, CallInput } from '@domain/calls';

import type { Client } from '../emulators/client';
import type { Random } from './random';

const LOSS = 1 / 5;

export type Mishaps = {
  calls: number;
  lostRequests: number;
  lostReplies: number;
  restarts: number;
};

/** `disk` outlives the app. `luck` decides which calls are lost. */
export type Phone = { client: Client; disk: Map<string, string>; luck: Random; mishaps: Mishaps };

type RunningApp = { queue: SwipeQueue; kill: () => void };

async function sendUnreliably(
  { client, luck, mishaps }: Phone,
  input: CallInput<'recordSwipe'>,
): Promise<CallAnswer<'recordSwipe'>> {
  const draw = luck();
  mishaps.calls += 1;
  if (draw >= LOSS) return client.call('recordSwipe', input);

  if (draw < LOSS / 2) {
    mishaps.lostRequests += 1;
  } else {
    mishaps.lostReplies += 1;
    await client.call('recordSwipe', input);
  }
  throw new Failure('unreachable');
}

function storageOn(disk: Phone['disk'], isAlive: () => boolean): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...disk.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, disk.get(key) ?? null])),
    setItem(key, value) {
      if (isAlive()) disk.set(key, value);
      return Promise.resolve();
    },
    multiRemove(keys) {
      if (isAlive()) for (const key of keys) disk.delete(key);
      return Promise.resolve();
    },
  };
}

function fail(cause: unknown): never {
  throw new Error('The swipe queue gave up.', { cause });
}

/** Starts the app's real queue. Once killed it stores nothing more, but a call on its way lands. */
export async function launchApp(phone: Phone): Promise<RunningApp> {
  let alive = true;
  const storage = storageOn(phone.disk, () => alive);
  const queue = createSwipeQueue({
    saved: await openSavedData(storage, phone.client.userId, fail),
    send: (input) => sendUnreliably(phone, input),
    newId: randomUUID,
    isOnline: () => true,
    onTooLate: fail,
  });
  queue.resume();

  function kill(): void {
    alive = false;
    queue.pause();
  }
  return { queue, kill };
}
