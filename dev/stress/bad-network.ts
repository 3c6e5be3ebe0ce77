import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@domain/durations';
import { limits } from '@domain/limits';
import type { Plan } from '@domain/plan';
import { swipeLogSchema, type SwipeLog } from '@domain/swipes';

import { docs } from '../../functions/src/database';
import type { Client } from '../emulators/client';
import { planForGuests, withGuests } from '../emulators/guests';
import { audit } from './audit';
import { launchApp, type Mishaps, type Phone } from './flaky-phone';
import { seededRandom, type Random } from './random';

const chances = { like: 0.4, changeOfMind: 0.1, restart: 0.05 };

type Choice = { placeId: string; liked: boolean };

async function storedSwipes(plan: Plan, { userId }: Client): Promise<SwipeLog> {
  return swipeLogSchema.parse((await docs.swipes(plan.id, userId).get()).data());
}

async function swipeThrough(
  phone: Phone,
  plan: Plan,
  choices: Choice[],
  random: Random,
): Promise<void> {
  let app = await launchApp(phone);
  app.queue.acceptServerCopy(await storedSwipes(plan, phone.client));

  for (const { placeId, liked } of choices) {
    const detour = random() < chances.changeOfMind ? (['pass', 'undo'] as const) : [];
    for (const action of [...detour, liked ? 'like' : 'pass'] as const) {
      app.queue.add(plan.id, placeId, action);
      if (random() < chances.restart) {
        phone.mishaps.restarts += 1;
        app.kill();
        app = await launchApp(phone);
      }
      await sleep(random() * SECOND);
    }
  }
  while (app.queue.store.getState()[plan.id]?.pending.length) await sleep(SECOND / 10);
  app.kill();
}

/** A full plan swipes its whole deck at once, on phones that lose calls and get restarted. */
export function swipeOnBadNetwork(seed: string): Promise<Mishaps & { stored: number }> {
  return withGuests(async (newGuest) => {
    const { plan, members } = await planForGuests(newGuest, limits.members.max);
    const mishaps = { calls: 0, lostRequests: 0, lostReplies: 0, restarts: 0 };
    let stored = 0;

    async function takePart(client: Client, seat: number): Promise<void> {
      const random = seededRandom(`${seed}/member ${seat}`);
      const luck = seededRandom(`${seed}/network ${seat}`);
      // Each card has one member who passes it, so that no match cuts the run short.
      const choices = plan.placeIds.map((placeId, card) => ({
        placeId,
        liked: card % members.length !== seat && random() < chances.like,
      }));
      await swipeThrough({ client, disk: new Map(), luck, mishaps }, plan, choices, random);

      const { entries } = await storedSwipes(plan, client);
      assert.deepStrictEqual(
        entries.map(({ placeId, liked }) => ({ placeId, liked })),
        choices,
      );
      stored += entries.length;
    }

    await Promise.all(members.map(takePart));
    await audit(plan.id);
    return { ...mishaps, stored };
  });
}
