import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { Failure } from '@/api/failure';
import { openSavedData } from '@/api/saved-data';
import { limits } from '@domain/limits';

import { swipesSoFar } from './own-swipes';
import { createSwipeQueue } from './swipe-queue';

const emptyLog = (planId, fields) => ({
  planId,
  userId: 'maya',
  entries: [],
  operationIds: [],
  createdAt: 1,
  ...fields,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => storage.clear());

const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

async function launch() {
  let ids = 0;
  const phone = {
    online: true,
    send: jest.fn().mockResolvedValue({ result: 'saved' }),
    onTooLate: jest.fn(),
  };
  const queue = createSwipeQueue({
    ...phone,
    saved: await openSavedData(storage, 'maya', jest.fn()),
    newId: () => `op${(ids += 1)}`,
    isOnline: () => phone.online,
  });
  queue.acceptServerCopy(emptyLog('dinner'));
  return Object.assign(phone, {
    queue,
    batches: () =>
      phone.send.mock.calls.map(([{ operations }]) =>
        operations.map((op) => `${op.action} ${op.placeId}`),
      ),
    shown: () => swipesSoFar(queue.store.getState().dinner).map(({ placeId }) => placeId),
    reconnect: () => {
      phone.online = true;
      queue.resume();
      return settle();
    },
  });
}

test('swipes made during a call go together in the next one', async () => {
  const { queue, batches } = await launch();

  for (const placeId of ['a', 'b', 'c']) queue.add('dinner', placeId, 'pass');
  await settle();

  expect(batches()).toEqual([['pass a'], ['pass b', 'pass c']]);
});

test('after a failure, it sends again from the oldest unacknowledged swipe', async () => {
  const { queue, send, batches } = await launch();
  send.mockRejectedValueOnce(new Failure('unreachable'));

  queue.add('dinner', 'a', 'like');
  queue.add('dinner', 'b', 'pass');
  await settle(1000);

  expect(batches()).toEqual([['like a'], ['like a', 'pass b']]);
});

test.each(['unreachable', 'signed-out', 'bad-input'])(
  '%s is retried at doubling intervals, up to 30 seconds',
  async (reason) => {
    const { queue, send } = await launch();
    const start = Date.now();
    const seconds = [];
    send.mockImplementation(async () => {
      seconds.push((Date.now() - start) / 1000);
      throw new Failure(reason);
    });

    queue.add('dinner', 'a', 'like');
    await settle(100_000);

    expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  },
);

test('resuming does not sit out the backoff', async () => {
  const { queue, send, reconnect } = await launch();
  send.mockRejectedValueOnce(new Failure('unreachable'));
  queue.add('dinner', 'a', 'like');
  await settle();

  await reconnect();

  expect(send).toHaveBeenCalledTimes(2);
});

test('a swipe that never left the phone goes with its undo', async () => {
  const phone = await launch();
  phone.online = false;

  phone.queue.add('dinner', 'a', 'like');
  phone.queue.add('dinner', 'a', 'undo');
  await settle();
  await phone.reconnect();

  expect(phone.batches()).toEqual([]);
});

test('a swipe that may have arrived is undone on the server', async () => {
  const { queue, send, batches } = await launch();
  send.mockRejectedValueOnce(new Failure('unreachable'));
  queue.add('dinner', 'a', 'like');
  await settle();

  queue.add('dinner', 'a', 'undo');

  expect(batches().at(-1)).toEqual(['like a', 'undo a']);
});

test('no batch is over the limit', async () => {
  const phone = await launch();
  phone.online = false;
  for (let count = 0; count <= limits.swipeBatchSize; count += 1)
    phone.queue.add('dinner', 'a', 'pass');
  await settle();

  await phone.reconnect();

  expect(phone.batches().map((batch) => batch.length)).toEqual([limits.swipeBatchSize, 1]);
});

test("one plan's failure does not hold up another", async () => {
  const { queue, send } = await launch();
  queue.acceptServerCopy(emptyLog('brunch'));
  send.mockRejectedValueOnce(new Failure('unreachable'));

  queue.add('dinner', 'a', 'like');
  queue.add('brunch', 'b', 'like');
  await settle();

  expect(queue.store.getState()).toMatchObject({
    dinner: { pending: [{}] },
    brunch: { pending: [] },
  });
});

test('swipes for a plan that the person is no longer in are not tried again', async () => {
  const { queue, send } = await launch();
  send.mockRejectedValue(new Failure('not-a-member'));

  queue.add('dinner', 'a', 'like');
  await settle(100_000);

  expect(send).toHaveBeenCalledTimes(1);
});

test('a late, older copy from the server brings no card back', async () => {
  const { queue, shown } = await launch();
  queue.add('dinner', 'a', 'like');
  await settle();

  queue.acceptServerCopy(emptyLog('dinner'));

  expect(shown()).toEqual(['a']);
});

test('rejoining a plan starts from its first card', async () => {
  const { queue, shown } = await launch();
  queue.add('dinner', 'a', 'like');
  await settle();

  queue.acceptServerCopy(emptyLog('dinner', { createdAt: 2 }));

  expect(shown()).toEqual([]);
});

test('a queue stored in format 1 is sent', async () => {
  const value = {
    confirmed: emptyLog('dinner'),
    pending: [{ id: 'earlier', placeId: 'a', action: 'like' }],
  };
  await storage.setItem(
    'yeswhere/users/maya/swipe-queue/dinner',
    JSON.stringify({ version: 1, value }),
  );
  const { reconnect, batches } = await launch();

  await reconnect();

  expect(batches()).toEqual([['like a']]);
});
