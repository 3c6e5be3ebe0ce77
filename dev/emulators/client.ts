import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { GoogleAuthProvider, inMemoryPersistence, signInWithCredential } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import type { Backend } from '@/api/backend';
import { call } from '@/api/call';
import type { CallAnswer, CallInput, CallName } from '@domain/calls';

import { idTokenFor, type TestLogin } from '../test-logins';
import { connectToEmulators } from './connect';

/** A signed-in person without a screen, for the seed, the tests and the measurements. */
export type Client = {
  userId: string;
  backend: Backend;
  call: <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallAnswer<Name>>;
};

export async function signInClient(login: TestLogin): Promise<Client> {
  const backend = connectToEmulators({ appName: randomUUID(), persistence: inMemoryPersistence });
  const credential = GoogleAuthProvider.credential(idTokenFor(login));
  const { user } = await signInWithCredential(backend.auth, credential);
  return { userId: user.uid, backend, call: (name, input) => call(backend, name, input) };
}

/** Without this, an open Firestore connection keeps the process alive. */
export async function disconnect(backend: Backend): Promise<void> {
  await terminate(backend.db);
  await deleteApp(backend.auth.app);
}
