import { finderOf } from '@domain/finder';
import { distanceKm, type Point } from '@domain/geo';

import { housesOf, type Term } from './gazetteer';

const JOINING_WORD = /\s(?:y|e|esq\.?|esquina|casi|entre|and|et|&)(?=\s|$)/gi;
/** Enough for a corner whose two names both hold a joining word, as "Treinta y Tres" does. */
const MAX_READINGS = 3;
/** Two streets meet if they have houses this close together. */
const CORNER_WIDTH_KM = 0.06;

/** A street that one half of the query may mean. The likelier, the lower its cost. */
type Candidate = { term: Term; cost: number };
type Corner = Point & { label: string; cost: number };

/** Each way to read a query as two streets. */
export function cornerReadings(query: string): [string, string][] {
  return [...query.matchAll(JOINING_WORD)]
    .slice(0, MAX_READINGS)
    .map((word) => [query.slice(0, word.index), query.slice(word.index + word[0].length)]);
}

/** The gazetteer has no street's course, so the house closest to the cross street stands in. */
export function cornersOf(streets: Candidate[], crossStreets: Candidate[]): Corner[] {
  const crossHousesAround = finderOf(
    crossStreets.flatMap((cross) =>
      housesOf(cross.term).map(({ lat, lng }) => ({ lat, lng, cross })),
    ),
  );
  const closest = new Map<string, Corner & { gapKm: number }>();

  for (const { term, cost } of streets) {
    for (const { lat, lng } of housesOf(term)) {
      for (const { cross, ...crossHouse } of crossHousesAround({ lat, lng }, CORNER_WIDTH_KM)) {
        const label = `${term.label} & ${cross.term.label}`;
        const gapKm = distanceKm({ lat, lng }, crossHouse);
        if (cross.term.name !== term.name && gapKm < (closest.get(label)?.gapKm ?? Infinity)) {
          closest.set(label, { lat, lng, label, cost: cost + cross.cost, gapKm });
        }
      }
    }
  }
  return [...closest.values()];
}
