import { z } from 'zod';

import { placeIdOf, venueSchema } from '@domain/area-format';
import { categorySchema, type Category } from '@domain/categories';
import { finderOf, type Finder } from '@domain/finder';

import type { Area } from './areas';
import type { Listing } from './cards';

/** An area's venues, ready to be looked up. */
export type Listings = { byId: Map<string, Listing>; byType: Map<Category, Finder<Listing>> };

export function prepareListings(json: unknown, area: Area): Listings {
  const venues = z.array(venueSchema).parse(json);
  const all = venues.map((venue) => ({ venue, area, lat: venue.lat, lng: venue.lng }));
  const finderFor = (type: Category): Finder<Listing> =>
    finderOf(all.filter(({ venue }) => venue.category === type));

  return {
    byId: new Map(all.map((listing) => [placeIdOf(listing.venue), listing])),
    byType: new Map(categorySchema.options.map((type) => [type, finderFor(type)])),
  };
}
