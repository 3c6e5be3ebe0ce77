import { placeIdOf, type Venue } from '@domain/area-format';
import type { WeekHours } from '@domain/hours';
import { placeSchema, type Place } from '@domain/place';
import type { WallTime } from '@domain/wall-time';

import type { AreaFacts } from './area-info';
import { weekHours } from './week-hours';

/** A venue with the area that lists it. */
export type Listing = { venue: Venue; area: AreaFacts };

export async function hoursOf({ venue, area }: Listing, from: WallTime): Promise<WeekHours | null> {
  const { openingHours, lat, lng } = venue;
  const { countryCode, zoneName } = area;
  if (openingHours === null) return null;
  return weekHours(openingHours, { lat, lng, countryCode, zoneName }, from);
}

/** The venue's card, with its hours for the week that starts on the day of `from`. */
export async function cardOf(listing: Listing, from: WallTime): Promise<Place> {
  const { venue, area } = listing;
  // Parsing drops the stored fields that are no part of a card.
  return placeSchema.parse({
    ...venue,
    id: placeIdOf(venue),
    areaId: area.id,
    photoUrls: venue.photos.map(({ file }) => `${area.id}/${file}`),
    photoBlurhashes: venue.photos.map(({ blurhash }) => blurhash),
    hours: await hoursOf(listing, from),
    fetchedAt: area.importedAt,
  } satisfies Place);
}
