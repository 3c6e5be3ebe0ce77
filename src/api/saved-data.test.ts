import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { z } from 'zod';

import { openSavedData } from './saved-data';

const onError = jest.fn();
const open = (userId) => openSavedData(storage, userId, onError);

afterEach(() => storage.clear());

test('a value in format 1 opens', async () => {
  await storage.setItem('yeswhere/users/maya/count', '{"version":1,"value":7}');

  expect((await open('maya')).read('count', z.number())).toBe(7);
});

test.each(['{"version":1,"val', '{"version":1,"value":"seven"}', 'null', ''])(
  'the damaged value %j reads as missing',
  async (text) => {
    await storage.setItem('yeswhere/users/maya/count', text);

    expect((await open('maya')).read('count', z.number())).toBeUndefined();
  },
);

test("one person's data is not another's", async () => {
  (await open('maya')).write('count', 7);

  expect((await open('may')).keys()).toEqual([]);
});

test('a write that arrives after closing is dropped', async () => {
  const saved = await open('maya');
  saved.close();

  saved.write('count', 7);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a full disk is reported', async () => {
  const saved = await open('maya');
  const full = new Error('disk full');
  storage.setItem.mockRejectedValueOnce(full);

  saved.write('count', 7);

  await new Promise(setImmediate);
  expect(onError).toHaveBeenCalledWith(full);
});
