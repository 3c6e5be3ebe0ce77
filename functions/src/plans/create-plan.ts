import type { DeckChoices } from '@domain/calls';
import type { Point } from '@domain/geo';
import { limits } from '@domain/limits';
import { wallTimeOf } from '@domain/plan';

import { requireProfile } from '../accounts/require-profile';
import { callable, WITH_PLACES, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { fingerprint } from '../fingerprint';
import type { BuiltDeck, Catalog } from '../places/catalog';
import { refusal } from '../refusal';
import { openPlan } from './open-plan';
import { requireInstant } from './schedule';

async function geocode(catalog: Catalog, label: string): Promise<Point> {
  const [best] = await catalog.search(label, null);
  if (!best) throw refusal('location-not-found');
  return { lat: best.lat, lng: best.lng };
}

async function deal(
  context: Context,
  choices: DeckChoices,
): Promise<BuiltDeck & { scheduledAt: number | null }> {
  const deck = await context.catalog.buildDeck(choices, []);
  if (!deck) throw refusal('outside-areas');

  const scheduledAt = requireInstant(deck.area.zone, choices.scheduledFor, context.now());
  const scheduledFor = wallTimeOf({ area: deck.area, scheduledAt });
  // The clocks skip the chosen time, so the deck must suit the time it moved to.
  if (scheduledFor !== choices.scheduledFor) return deal(context, { ...choices, scheduledFor });

  if (deck.places.length === 0) throw refusal(deck.closed > 0 ? 'all-closed' : 'no-places');
  return { ...deck, scheduledAt };
}

export function createPlan(context: Context): Callable {
  return callable(
    'createPlan',
    async (input, caller) => {
      // A repeated request names the same plan.
      const planId = fingerprint([caller.id, input.requestId]);
      if ((await docs.plan(planId).get()).exists) return { planId };

      const { title, locationLabel, radiusKm, activityTypes, scheduledFor } = input;
      const center = input.center ?? (await geocode(context.catalog, locationLabel));
      const choices = { center, radiusKm, activityTypes, scheduledFor };
      const { area, places, scheduledAt } = await deal(context, choices);

      const deck = { planId, places, earlierPlaceIds: [] };
      const settings = {
        title,
        centerLat: center.lat,
        centerLng: center.lng,
        locationLabel,
        radiusKm,
        activityTypes,
        area,
        scheduledAt,
        waitFor: limits.members.min,
        invitedIds: [],
      };
      await transact(async (tx) => {
        const organizer = await requireProfile(tx, caller.id);
        const [existing] = await read(tx, docs.plan(planId));
        if (!existing) await openPlan(tx, { organizer, settings, deck }, context.now());
      });
      return { planId };
    },
    WITH_PLACES,
  );
}
