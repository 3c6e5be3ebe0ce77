import { getFirestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import { venueSchema } from '@domain/area-format';
import type { CallAnswer } from '@domain/calls';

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
