import { doc, getDocsFromServer, onSnapshot, type Query } from 'firebase/firestore';
import { z } from 'zod';

import type { Backend } from './backend';
import { Failure } from './failure';

/** Firestore data that keeps arriving. `key` names its copy on the phone. */
export type Feed<Data> = {
  key: string;
  schema: z.ZodType<Data>;
  listen: (onData: (data: Data) => void, onError: (error: unknown) => void) => () => void;
};

// Offline, Firestore reports its empty memory cache as if it were the answer. Metadata changes
// tell us when the server has confirmed a result.
const withMetadata = { includeMetadataChanges: true };

function parsing<Data>(
  schema: z.ZodType<Data>,
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
): (raw: unknown) => void {
  return (raw) => {
    const parsed = schema.safeParse(raw);
    if (parsed.success) onData(parsed.data);
    else onError(parsed.error);
  };
}

/** Gives `null` once the server confirms that the document does not exist. */
export function documentFeed<Data>(
  backend: Backend,
  path: string,
  shape: z.ZodType<Data>,
): Feed<Data | null> {
  const schema = shape.nullable();
  return {
    key: path,
    schema,
    listen: (onData, onError) => {
      const report = parsing(schema, onData, onError);
      return onSnapshot(doc(backend.db, path), withMetadata, {
        next: (snapshot) => {
          if (snapshot.exists() || !snapshot.metadata.fromCache) report(snapshot.data() ?? null);
        },
        error: onError,
      });
    },
  };
}

export function listFeed<Item>(key: string, query: Query, shape: z.ZodType<Item>): Feed<Item[]> {
  const schema = z.array(shape);
  return {
    key,
    schema,
    listen: (onData, onError) => {
      const report = parsing(schema, onData, onError);
      return onSnapshot(query, withMetadata, {
        next: (snapshot) => {
          if (!snapshot.metadata.fromCache) report(snapshot.docs.map((item) => item.data()));
        },
        error: onError,
      });
    },
  };
}

export async function readList<Item>(query: Query, shape: z.ZodType<Item>): Promise<Item[]> {
  const snapshot = await getDocsFromServer(query).catch((error: unknown) => {
    throw new Failure('unreachable', error);
  });
  return snapshot.docs.map((item) => shape.parse(item.data()));
}
