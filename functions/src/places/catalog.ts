import { join } from 'node:path';

import { areaFiles } from '@domain/area-format';
import type { DeckChoices } from '@domain/calls';
import type { Point } from '@domain/geo';
import type { AreaInfo, Place, Spot } from '@domain/place';
import type { WallTime } from '@domain/wall-time';
import { wallTimeAt } from '@domain/zone';

import type { Clock } from '../dependencies';
import { areaFileCache } from './area-file-cache';
import { areaInfoOf } from './area-info';
import { areaAt, neighboursOf, readAreas, type Area } from './areas';
import { cardOf, hoursOf, type Listing } from './cards';
import { drawDeck } from './deck';
import { prepareListings } from './listings';
import { prepareGazetteer } from './search/gazetteer';
import { centerOf, locationAt, type Location } from './search/locations';
import { searchAreas } from './search/search';

export type BuiltDeck = {
  area: AreaInfo;
  places: Place[];
  /** How many places in range were left out for being closed at the chosen time. */
  closed: number;
};

/** The bundled areas. Nothing is read from disk until a method is called. */
export type Catalog = {
  search(query: string, near: Point | null): Promise<Spot[]>;
  /** `null` when the centre lies outside every area. */
  buildDeck(choices: DeckChoices, excludedPlaceIds: string[]): Promise<BuiltDeck | null>;
  /** The same cards, with their hours worked out for the week that starts on that day. */
  withHoursFor(places: Place[], wallTime: WallTime): Promise<Place[]>;
  /** The busy centre of each area. */
  centers(): Spot[];
  /** `null` outside every area. */
  describe(point: Point): Spot | null;
  find(areaId: string, placeId: string): Listing | null;
  /** With the hours of the week that starts today, by the place's clock. */
  currentCard(listing: Listing): Promise<{ place: Place; area: AreaInfo }>;
  photoFolder(areaId: string): string | null;
};

export function createCatalog(dataFolders: string[], now: Clock): Catalog {
  let known: Area[] | undefined;
  const areas = (): Area[] => (known ??= readAreas(dataFolders));
  const areaById = (areaId: string): Area | undefined => areas().find(({ id }) => id === areaId);
  const listingsOf = areaFileCache(areaFiles.venues, prepareListings);
  const gazetteerOf = areaFileCache(areaFiles.gazetteer, prepareGazetteer);
  const spotOf = ({ area, ...rest }: Location): Spot => ({
    ...rest,
    area: areaInfoOf(area, now()),
  });

  function find(areaId: string, placeId: string): Listing | null {
    const area = areaById(areaId);
    return (area && listingsOf(area).byId.get(placeId)) ?? null;
  }

  return {
    find,

    centers: () => areas().map(centerOf).map(spotOf),

    search: (query, near) =>
      Promise.resolve(searchAreas(areas(), gazetteerOf, query, near).map(spotOf)),

    describe(point) {
      const area = areaAt(areas(), point);
      return area ? spotOf(locationAt(gazetteerOf(area), point)) : null;
    },

    async buildDeck(choices, excludedPlaceIds) {
      const home = areaAt(areas(), choices.center);
      if (!home) return null;
      const inReach = [home, ...neighboursOf(home, areas(), choices.center, choices.radiusKm)];
      const listed = inReach.map(listingsOf);
      const { listings, closed } = await drawDeck(listed, choices, excludedPlaceIds);

      const area = areaInfoOf(home, now());
      const from = choices.scheduledFor ?? wallTimeAt(area.zone, now());
      const places = await Promise.all(listings.map((listing) => cardOf(listing, from)));
      return { area, places, closed };
    },

    withHoursFor: (places, wallTime) =>
      Promise.all(
        places.map(async (place) => {
          // A place that a later import dropped keeps the hours on its card.
          const listing = find(place.areaId, place.id);
          return listing ? { ...place, hours: await hoursOf(listing, wallTime) } : place;
        }),
      ),

    async currentCard(listing) {
      const area = areaInfoOf(listing.area, now());
      return { place: await cardOf(listing, wallTimeAt(area.zone, now())), area };
    },

    photoFolder(areaId) {
      const area = areaById(areaId);
      return area ? join(area.folder, areaFiles.photos) : null;
    },
  };
}
