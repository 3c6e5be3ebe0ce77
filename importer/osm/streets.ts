import { fold } from '@domain/fold';
import type { Point } from '@domain/geo';

import type { MappedName } from '../area/source';
import { cellOf, cellsAround, meanPoint, middlePoint } from '../geometry';
import { groupBy } from '../group-by';
import type { Door } from './addresses';
import type { Tags } from './elements';
import type { MapFeature } from './features';
import { textOf } from './tags';

// Named after a street or a stop, but not streets themselves.
const NOT_STREETS = ['bus_stop', 'platform', 'proposed', 'elevator', 'corridor', 'services'];

/** One way of a street, or those of its doors that share a grid cell. */
type Piece = { name: string; points: Point[]; doors: Door[] };

export function isStreet({ name, highway, place }: Tags): boolean {
  if (name === undefined) return false;
  return place === 'square' || (highway !== undefined && !NOT_STREETS.includes(highway));
}

function waysOf(features: MapFeature[]): Piece[] {
  return features.flatMap(({ type, tags, points }) => {
    if (!isStreet(tags) || (type === 'node' && tags.place !== 'square')) return [];
    const name = textOf(tags, 'name');
    return name !== null && points.length > 0 ? { name, points, doors: [] } : [];
  });
}

function rowsOf(doors: Door[]): Piece[] {
  return [...groupBy(doors, ({ street }) => street)].flatMap(([name, onStreet]) =>
    [...groupBy(onStreet, cellOf).values()].map((row) => ({ name, points: row, doors: row })),
  );
}

/** Parts namesakes into streets. Pieces are one street when a chain of touching cells joins them. */
function connected(namesakes: Piece[]): Piece[][] {
  let streets: { pieces: Piece[]; reach: Set<number> }[] = [];
  for (const piece of namesakes) {
    const cells = [...new Set(piece.points.map(cellOf))];
    const touched = streets.filter(({ reach }) => cells.some((cell) => reach.has(cell)));
    const [street = { pieces: [], reach: new Set<number>() }, ...joined] = touched;

    street.pieces.push(...joined.flatMap(({ pieces }) => pieces), piece);
    const added = [...joined.flatMap(({ reach }) => [...reach]), ...cells.flatMap(cellsAround)];
    for (const cell of added) street.reach.add(cell);
    streets = [...streets.filter((other) => !touched.includes(other)), street];
  }
  return streets.map(({ pieces }) => pieces);
}

function streetFrom(pieces: Piece[]): MappedName {
  // The road's own name and line are better kept than what its doors say.
  const ways = pieces.filter(({ doors }) => doors.length === 0);
  const best = ways.length > 0 ? ways : pieces;
  const points = best.flatMap((piece) => piece.points);
  const doors = pieces.flatMap((piece) => piece.doors);
  const houses = [...new Map(doors.map((door) => [door.number, door])).values()];
  const { lat, lng } = middlePoint(points);

  return {
    kind: 'street',
    name: best[0]?.name ?? '',
    lat,
    lng,
    course: [...groupBy(points, cellOf).values()].map(meanPoint),
    // In order, each house is a short step from the last, which packs small.
    houses: houses.sort((one, other) => parseInt(one.number, 10) - parseInt(other.number, 10)),
  };
}

/** Each street once, with its house numbers. Namesakes that lie apart are separate streets. */
export function streetsOf(features: MapFeature[], doors: Door[]): MappedName[] {
  const byName = groupBy([...waysOf(features), ...rowsOf(doors)], ({ name }) => fold(name));
  return [...byName.values()].flatMap(connected).map(streetFrom);
}
