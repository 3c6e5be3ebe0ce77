import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Each stored value is `{ version, value }`. A new shape takes a new version and a migration. */
const FORMAT_VERSION = 1;

const PEOPLE = 'yeswhere/users/';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** One person's data on this phone. It is loaded once, so reads never wait. */
export type SavedData = {
  keys: () => string[];
  /** A damaged value reads as a missing one. */
  read: <Value>(key: string, schema: z.ZodType<Value>) => Value | undefined;
  write: (key: string, value: unknown) => void;
  remove: (key: string) => void;
  /** Ignores any write still on its way, so that none outlives signing out. */
  close: () => void;
};

function unwrap<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Everyone's. */
export async function eraseSavedData(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove(await keysUnder(storage, PEOPLE));
}

export async function openSavedData(
  storage: KeyValueStorage,
  userId: string,
  onStorageError: (error: unknown) => void,
): Promise<SavedData> {
  const prefix = `${PEOPLE}${userId}/`;
  const texts = new Map<string, string>();
  let closed = false;

  try {
    for (const [key, text] of await storage.multiGet(await keysUnder(storage, prefix))) {
      if (text !== null) texts.set(key.slice(prefix.length), text);
    }
  } catch (error) {
    onStorageError(error);
  }

  return {
    keys: () => [...texts.keys()],
    read: (key, schema) => {
      const text = texts.get(key);
      return text === undefined ? undefined : unwrap(text, schema);
    },
    write: (key, value) => {
      const text = JSON.stringify({ version: FORMAT_VERSION, value });
      if (closed || texts.get(key) === text) return;
      texts.set(key, text);
      storage.setItem(prefix + key, text).catch(onStorageError);
    },
    remove: (key) => {
      if (texts.delete(key)) storage.multiRemove([prefix + key]).catch(onStorageError);
    },
    close: () => {
      closed = true;
    },
  };
}
