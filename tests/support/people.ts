import { doc, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { disconnect, signInClient } from '../../dev/emulators/client';

const clients = [];

afterEach(() => Promise.all(clients.splice(0).map((client) => disconnect(client.backend))));

/** Every test has accounts of its own, so tests share the emulators without meeting. */
export function newLogin(name, claims = {}) {
  return { sub: randomUUID(), name, ...claims };
}

/** Signed in, with no profile yet. */
export async function signedIn(login) {
  const client = await signInClient(login);
  clients.push(client);
  return { ...client, login };
}

export async function newPerson(name, claims = {}) {
  const person = await signedIn(newLogin(name, claims));
  await person.call('createProfile', { displayName: name, useGooglePicture: true });
  return person;
}

export function editProfile(person, changes) {
  return updateDoc(doc(person.backend.db, `users/${person.userId}`), changes);
}
