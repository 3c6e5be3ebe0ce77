import { fold } from '@domain/fold';
import { distanceKm, type Point } from '@domain/geo';
import { streetAddress, type House } from '@domain/houses';
import type { Spot } from '@domain/place';

import type { Area } from '../areas';
import { cornerReadings, cornersOf } from './corner';
import { housesOf, type Gazetteer, type Term } from './gazetteer';
import { locationIn, type Location } from './locations';
import { matchOf, roughTest, type Match } from './match';
import { wordsOf, type QueryWord } from './query';

const MAX_RESULTS = 8;
/** Only this many of an area's best matches have their house numbers looked up. */
const MAX_MATCHES = 24;
/** A number that the map lacks is answered with a house at most this many numbers away. */
const NEARBY_NUMBERS = 50;

// A result's cost adds these to its name's misfit, and 1 for each doubling of its distance.
const KIND_COST: Record<Spot['kind'], number> = {
  area: 0,
  town: 0,
  neighbourhood: 0,
  address: 0,
  street: 1,
  venue: 2,
};
const GUESS_COST = 3;

// Results with one label are one spot when this close. Two areas can crop one street differently.
const TWINS_WITHIN_KM = { sameArea: 0.1, twoAreas: 1 };

type Result = Pick<Spot, 'kind' | 'label' | 'lat' | 'lng'> & {
  /** The query has a house number, and this is not that house. */
  isGuess: boolean;
};
type Matched = { term: Term; match: Match; cost: number };
type Ranked = Result & { area: Area; cost: number };

function costOf(result: Point & Pick<Spot, 'kind'>, misfit: number, from: Point): number {
  return misfit + KIND_COST[result.kind] + Math.log2(1 + distanceKm(from, result));
}

function bareNumber({ number }: House): string {
  return fold(number).replaceAll(' ', '');
}

function closestHouse(houses: House[], wanted: string): House | undefined {
  const gapOf = ({ number }: House): number => Math.abs(parseInt(number) - parseInt(wanted));
  const nearby = houses
    .filter((house) => gapOf(house) <= NEARBY_NUMBERS)
    .sort((one, other) => gapOf(one) - gapOf(other));
  return houses.find((house) => bareNumber(house) === wanted) ?? nearby[0];
}

/** With a house number, a street gives that house, or else one close to it, or else itself. */
function resultOf(term: Term, houseNumber: string | null, area: Area): Result {
  if (houseNumber === null) return { ...term, isGuess: false };
  const house = closestHouse(housesOf(term), houseNumber);
  if (!house) return { ...term, isGuess: true };
  return {
    ...house,
    kind: 'address',
    label: streetAddress(term.label, house.number, area.countryCode),
    isGuess: bareNumber(house) !== houseNumber,
  };
}

function cheapest<Item extends { cost: number }>(items: Item[], count: number): Item[] {
  return items.sort((one, other) => one.cost - other.cost).slice(0, count);
}

function matchesAmong(terms: Term[], words: QueryWord[], from: Point): Matched[] {
  return terms.filter(roughTest(words)).flatMap((term) => {
    const match = matchOf(words, term);
    if (!match || (match.houseNumber !== null && term.kind !== 'street')) return [];
    return { term, match, cost: costOf(term, match.misfit, from) };
  });
}

function searchArea({ area, terms }: Gazetteer, query: string, from: Point): Ranked[] {
  const matches = matchesAmong(terms, wordsOf(query), from);
  return cheapest(matches, MAX_MATCHES).map(({ term, match }) => {
    const result = resultOf(term, match.houseNumber, area);
    const cost = costOf(result, match.misfit, from) + (result.isGuess ? GUESS_COST : 0);
    return { ...result, area, cost };
  });
}

/** "Colonia y Ejido" gives that corner, or else whatever the part before the "y" finds. */
function searchCorner(gazetteer: Gazetteer, query: string, from: Point): Ranked[] {
  const { area, terms } = gazetteer;
  const streetsNamed = (name: string): Matched[] => {
    const streets = matchesAmong(terms, wordsOf(name), from).filter(
      ({ term, match }) => term.kind === 'street' && match.houseNumber === null,
    );
    return cheapest(streets, MAX_MATCHES);
  };

  const readings = cornerReadings(query);
  const corners = readings.flatMap(([first, second]) =>
    cornersOf(streetsNamed(first), streetsNamed(second)),
  );
  if (corners.length === 0)
    return readings.flatMap(([first]) => searchArea(gazetteer, first, from));
  return corners.map((corner) => ({ ...corner, kind: 'address', isGuess: false, area }));
}

function isSameSpot(one: Ranked, other: Ranked): boolean {
  const withinKm = TWINS_WITHIN_KM[one.area === other.area ? 'sameArea' : 'twoAreas'];
  return one.label === other.label && distanceKm(one, other) <= withinKm;
}

/** The best matches in all areas. Without `near`, distance counts from each area's centre. */
export function searchAreas(
  areas: Area[],
  gazetteerOf: (area: Area) => Gazetteer,
  query: string,
  near: Point | null,
): Location[] {
  const inEveryArea = (search: typeof searchArea): Ranked[] =>
    areas.flatMap((area) => search(gazetteerOf(area), query, near ?? area.center));
  const named = inEveryArea(searchArea);
  const found = named.length > 0 ? named : inEveryArea(searchCorner);

  // A pasted address can go on to a state or a county, which no gazetteer holds.
  const parts = query.split(',');
  if (found.length === 0 && parts.length > 2) {
    return searchAreas(areas, gazetteerOf, parts.slice(0, 2).join(), near);
  }

  const ranked = cheapest(found, MAX_MATCHES);
  return ranked
    .filter((result) => !result.isGuess || ranked[0]?.isGuess)
    .filter((result) => ranked.find((other) => isSameSpot(result, other)) === result)
    .slice(0, MAX_RESULTS)
    .map((result) => locationIn(gazetteerOf(result.area), result));
}
