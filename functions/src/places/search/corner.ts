import { finderOf } from '@domain/finder';
import { distanceKm, type Point } from '@domain/geo';
import type { House } from '@domain/houses';

const JOINING_WORD = /\s(?:y|e|esq\.?|esquina|casi|entre|and|et|&)(?=\s|$)/gi;
/** Two streets meet if they have houses this close together. */
const CORNER_WIDTH_KM = 0.06;

/** Each way to read a query as two streets. A name can hold a joining word: "Treinta y Tres". */
export function cornerReadings(query: string): [string, string][] {
  return [...query.matchAll(JOINING_WORD)].map((word) => [
    query.slice(0, word.index),
    query.slice(word.index + word[0].length),
  ]);
}

/** The gazetteer has no street's course, so the house closest to the other street stands in. */
export function cornerOf(houses: House[], otherHouses: House[]): Point | undefined {
  const othersAround = finderOf(otherHouses);
  const [closest] = houses
    .flatMap((house) =>
      othersAround(house, CORNER_WIDTH_KM, 1).map((other) => ({
        house,
        km: distanceKm(house, other),
      })),
    )
    .sort((one, other) => one.km - other.km);
  return closest?.house;
}
