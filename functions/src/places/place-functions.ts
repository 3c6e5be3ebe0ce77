import type { HttpsFunction } from 'firebase-functions/v2/https';

import type { DeckChoices, PlaceCount } from '@domain/calls';
import { hoursStatusAt } from '@domain/hours';

import { callable, WITH_PLACES, type Callable } from '../callable';
import { refusal } from '../refusal';
import type { Trigger } from '../trigger';
import type { Catalog } from './catalog';
import { placePhoto } from './place-photo';
import { lookUpPlace, onPlaceSaved } from './stored-places';

type PlaceFunctions = {
  listAreas: Callable;
  searchLocations: Callable;
  describePosition: Callable;
  countPlaces: Callable;
  getPlace: Callable;
  placePhoto: HttpsFunction;
  onPlaceSaved: Trigger;
};

async function countPlaces(catalog: Catalog, choices: DeckChoices): Promise<PlaceCount> {
  const deck = await catalog.buildDeck(choices, []);
  if (!deck) throw refusal('outside-areas');

  const { scheduledFor } = choices;
  const unknown = deck.places.filter(
    ({ hours }) => scheduledFor !== null && hoursStatusAt(hours, scheduledFor).state === 'unknown',
  );
  return { deckSize: deck.places.length, unknownHours: unknown.length, closed: deck.closed };
}

export function placeFunctions(catalog: Catalog): PlaceFunctions {
  return {
    listAreas: callable('listAreas', () => Promise.resolve(catalog.centers())),
    searchLocations: callable(
      'searchLocations',
      ({ query, near }) => catalog.search(query, near),
      WITH_PLACES,
    ),
    describePosition: callable(
      'describePosition',
      (point) => Promise.resolve(catalog.describe(point)),
      WITH_PLACES,
    ),
    countPlaces: callable('countPlaces', (choices) => countPlaces(catalog, choices), WITH_PLACES),
    getPlace: callable(
      'getPlace',
      async ({ areaId, placeId }) => {
        const answer = await lookUpPlace(catalog, areaId, placeId);
        if (!answer) throw refusal('place-not-found');
        return answer;
      },
      WITH_PLACES,
    ),
    placePhoto: placePhoto(catalog),
    onPlaceSaved: onPlaceSaved(catalog),
  };
}
