import { createContext, use } from 'react';

import type { Backend } from './backend';
import type { SavedData } from './saved-data';

/** Whoever is signed in on this phone. */
export type Account = {
  userId: string;
  google: { name: string | null; email: string | null; picture: string | null };
  backend: Backend;
  saved: SavedData;
};

/** As much of an account as reading and writing its documents takes. */
export type Reader = Pick<Account, 'userId' | 'backend'>;

export const BackendContext = createContext<Backend | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useBackend(): Backend {
  const backend = use(BackendContext);
  if (!backend) throw new Error('The entry point must hand a backend to <Root>.');
  return backend;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen belongs behind the sign-in guard.');
  return account;
}
