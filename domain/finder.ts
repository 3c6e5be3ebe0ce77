import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Point } from './geo';

/** The items within a distance of a point, nearest first. */
export type Finder<Item> = (point: Point, withinKm: number, atMost?: number) => Item[];

export function finderOf<Item extends Point>(items: Item[]): Finder<Item> {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();

  return ({ lng, lat }, withinKm, atMost = Infinity) =>
    around(index, lng, lat, atMost, withinKm).flatMap((position) => items[position] ?? []);
}
