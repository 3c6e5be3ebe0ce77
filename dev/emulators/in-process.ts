import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { createFunctions } from '../../functions/src/create-functions';
import { docs } from '../../functions/src/database';
import type { Dependencies } from '../../functions/src/dependencies';
import type { Client } from './client';

type Person = Pick<Client, 'userId' | 'call'> & { inviteCode: string };
type ChangeEvent = { id: string; data: { before: DocumentSnapshot; after: DocumentSnapshot } };
type Runnable = { run: (request: unknown) => Promise<never> };

export type InProcessServer = {
  newPerson: (displayName: string) => Promise<Person>;
  deliver: (trigger: string, event: ChangeEvent) => Promise<void>;
  stop: () => Promise<void>;
};

/**
 * Runs the real functions in this process, for whoever needs to set their clock, deliver their
 * triggers or count their reads. They get a project of their own, where the emulator fires none.
 */
export function startInProcess(dependencies: Dependencies): InProcessServer {
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: `demo-${randomUUID().slice(0, 8)}` });
  const functions = createFunctions(dependencies);
  const run = (name: string, request: unknown): Promise<never> =>
    (functions[name] as Runnable).run(request);

  // Nobody signs in here, and `createProfile` would look for a sign-in record.
  async function newPerson(displayName: string): Promise<Person> {
    const userId = randomUUID();
    const inviteCode = userId.slice(0, 8).toUpperCase();
    await docs.code(inviteCode).create({ targetId: userId });
    await docs.profile(userId).create({
      id: userId,
      displayName,
      avatarUrl: null,
      inviteCode,
      pushEnabled: true,
      notify: { matches: true, social: true, reminders: true },
      createdAt: dependencies.now(),
    });
    const auth = { uid: userId, token: {} };
    return { userId, inviteCode, call: (name, data) => run(name, { auth, data }) };
  }

  return { newPerson, deliver: run, stop: () => getFirestore().terminate() };
}

/** The event that Firestore would raise for what `change` does to a document. */
export async function eventFrom(
  path: string,
  change: () => Promise<unknown>,
): Promise<ChangeEvent> {
  const ref = getFirestore().doc(path);
  const before = await ref.get();
  await change();
  return { id: randomUUID(), data: { before, after: await ref.get() } };
}
