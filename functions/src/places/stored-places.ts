import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import { venueSchema } from '@domain/area-format';
import type { CallAnswer } from '@domain/calls';

import { WITH_PLACES } from '../callable';
import type { Trigger } from '../trigger';
import { areaFactsSchema } from './area-info';
import type { Catalog } from './catalog';

/** Beside the card's own fields, `places/{id}` holds what the card is made from. */
const listingSchema = z.object({ venue: venueSchema, area: areaFactsSchema });

/**
 * A place's card for the current week. The server keeps a copy of each place asked for, and
 * answers from that once an import has dropped the place.
 */
export async function lookUpPlace(
  catalog: Catalog,
  areaId: string,
  placeId: string,
): Promise<CallAnswer<'getPlace'> | null> {
  const copy = getFirestore().collection('places').doc(placeId);
  const kept = listingSchema.safeParse((await copy.get()).get('listing')).data;
  const found = catalog.find(areaId, placeId);
  const listing = found ? listingSchema.parse(found) : kept;
  if (!listing) return null;

  const answer = await catalog.currentCard(listing);
  if (!isDeepStrictEqual(listing, kept)) await copy.set({ ...answer.place, listing });
  return answer;
}

/** Keeps a copy of a place that someone saves without ever opening it. */
export function onPlaceSaved(catalog: Catalog): Trigger {
  return onDocumentCreated(
    { document: 'users/{userId}/wishlist/{placeId}', memory: WITH_PLACES.memory },
    async ({ data, params }) => {
      await lookUpPlace(catalog, String(data?.get('area.id')), params.placeId);
    },
  );
}
