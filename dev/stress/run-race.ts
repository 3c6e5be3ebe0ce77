import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';

import { Failure } from '@/api/failure';
import type { Plan } from '@domain/plan';

import { planForGuests, withGuests, type Guest, type NewGuest } from '../emulators/guests';
import { audit } from './audit';

type Call<Answer> = () => Promise<Answer>;

type Round = {
  plan: Plan;
  /** The first two cards. */
  here: string;
  there: string;
  /** Maya organizes. */
  maya: Guest;
  theo: Guest;
  jun: Guest;
  newGuest: NewGuest;
  /** Makes the calls together. Gives each one's answer, or the reason that it was refused. */
  atOnce: <Answer>(...calls: Call<Answer>[]) => Promise<(Answer | string)[]>;
};

/** `run` gets a plan of three members, and throws on a wrong result that the audit cannot see. */
export type Race = { name: string; run: (round: Round) => Promise<void> };

const ATTEMPTS = 5;

/** Like the phone, tries again when a call gets no answer. */
async function answerTo<Answer>(call: Call<Answer>, attempt = 1): Promise<Answer | string> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof Failure && error.reason !== 'unreachable') return error.reason;
    if (attempt === ATTEMPTS) throw error;
    return answerTo(call, attempt + 1);
  }
}

/** Gives the status that the plan ended in. `delay` spreads the calls by some milliseconds. */
export function runRace(race: Race, delay: () => number = () => 0): Promise<Plan['status']> {
  return withGuests(async (newGuest) => {
    const { plan, members } = await planForGuests(newGuest, 3);
    const [maya, theo, jun] = members;
    const [here, there] = plan.placeIds;
    assert(maya && theo && jun && here && there);

    const atOnce: Round['atOnce'] = (...calls) =>
      Promise.all(calls.map((call) => sleep(delay()).then(() => answerTo(call))));
    await race.run({ plan, here, there, maya, theo, jun, newGuest, atOnce });
    return (await audit(plan.id)).status;
  });
}

/** The Functions emulator starts a process for each concurrent call. Cold, calls do not overlap. */
export function warmUp(calls: number): Promise<void> {
  return withGuests(async (newGuest) => {
    const guest = await newGuest();
    const operations = [{ id: 'warm', placeId: 'warm', action: 'pass' as const }];
    const refused = (): Promise<unknown> =>
      guest.call('recordSwipe', { planId: 'none', operations });
    await Promise.all(Array.from({ length: calls }, () => answerTo(refused)));
  });
}
