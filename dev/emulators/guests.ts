import { randomUUID } from 'node:crypto';

import type { TestLogin } from '../test-logins';
import { disconnect, signInClient, type Client } from './client';

export type Guest = Client & { login: TestLogin };

/** A new person with a profile or, given their login, another phone of an earlier one. */
export type NewGuest = (login?: TestLogin) => Promise<Guest>;

/** Lets `work` sign in as many people as it needs, and disconnects them all afterwards. */
export async function withGuests<Result>(
  work: (newGuest: NewGuest) => Promise<Result>,
): Promise<Result> {
  const clients: Client[] = [];
  try {
    return await work(
      async (login = { sub: randomUUID(), name: `Guest ${clients.length + 1}` }) => {
        const client = await signInClient(login);
        clients.push(client);
        await client.call('createProfile', { displayName: login.name, useGooglePicture: false });
        return { ...client, login };
      },
    );
  } finally {
    await Promise.all(clients.map(({ backend }) => disconnect(backend)));
  }
}

export async function inTurn<Result>(
  times: number,
  step: (index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < times) results.push(await step(results.length));
  return results;
}
