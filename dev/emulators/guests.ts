import { randomUUID } from 'node:crypto';

import type { Plan } from '@domain/plan';

import type { TestLogin } from '../test-logins';
import { disconnect, signInClient, type Client } from './client';
import { join, newPlan } from './planning';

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

/** The organizer is the first of the members. */
export async function planForGuests(
  newGuest: NewGuest,
  size: number,
): Promise<{ plan: Plan; members: Guest[] }> {
  const organizer = await newGuest();
  const others = await inTurn(size - 1, () => newGuest());
  const plan = await newPlan(organizer);
  await join(plan, ...others);
  return { plan, members: [organizer, ...others] };
}
