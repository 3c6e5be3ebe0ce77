import { finderOf } from '@domain/finder';
import type { Point } from '@domain/geo';
import { streetAddress, type House } from '@domain/houses';

import { meanPoint } from '../geometry';
import type { Tags } from './elements';
import type { MapFeature } from './features';
import { textOf, valuesOf } from './tags';

const BORROW_WITHIN_KM = 0.03;

export type Door = House & { street: string };

function streetOf(tags: Tags): string | null {
  const street = textOf(tags, 'addr:street', 'contact:street', 'addr:place');
  if (street !== null || !('addr:block_number' in tags)) return street;
  // Japan names districts and numbers their blocks, where other countries name streets.
  return [textOf(tags, 'addr:quarter'), textOf(tags, 'addr:neighbourhood')].join('') || null;
}

function numbersOf(tags: Tags): string[] {
  const block = textOf(tags, 'addr:block_number');
  const numbers = valuesOf(tags, 'addr:housenumber', 'contact:housenumber');
  return block === null ? numbers : numbers.map((number) => `${block}-${number}`);
}

export function hasHouseNumber(tags: Tags): boolean {
  return 'addr:housenumber' in tags || 'contact:housenumber' in tags;
}

/** One for each house number on the map. A building can have several. */
export function doorsOf(features: MapFeature[]): Door[] {
  return features.flatMap(({ tags, points }) => {
    const street = streetOf(tags);
    if (street === null || points.length === 0) return [];
    const { lat, lng } = meanPoint(points);
    return numbersOf(tags).map((number) => ({ street, number, lat, lng }));
  });
}

/** Gives a venue its own address, or else its neighbour's as "Near ...". */
export function addressFinder(
  doors: Door[],
  countryCode: string | null,
): (tags: Tags, point: Point) => string | null {
  const doorsNear = finderOf(doors);

  return (tags, point) => {
    const street = streetOf(tags);
    const [number] = numbersOf(tags);
    if (street !== null && number) return streetAddress(street, number, countryCode);
    const own = textOf(tags, 'addr:full') ?? street;
    if (own !== null) return own;

    const [door] = doorsNear(point, BORROW_WITHIN_KM, 1);
    return door ? `Near ${streetAddress(door.street, door.number, countryCode)}` : null;
  };
}
