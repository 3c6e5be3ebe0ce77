import { localityReachKm } from '@domain/area-format';
import { fold } from '@domain/fold';
import { distanceKm } from '@domain/geo';

import type { MappedName } from '../area/source';
import { meanPoint } from '../geometry';
import { groupBy } from '../group-by';
import type { Tags } from './elements';
import type { MapFeature } from './features';
import { textOf } from './tags';

type Locality = MappedName & { kind: keyof typeof localityReachKm };

type Size = Pick<Locality, 'kind' | 'reachKm'>;

const PEOPLE_PER_SQUARE_KM = 1000;

const SIZES = new Map<string | undefined, Size>([
  ['city', { kind: 'town' }],
  ['town', { kind: 'town', reachKm: 3 }],
  ['village', { kind: 'town', reachKm: 1.5 }],
  ['borough', { kind: 'neighbourhood' }],
  ['suburb', { kind: 'neighbourhood' }],
  ['quarter', { kind: 'neighbourhood' }],
  ['neighbourhood', { kind: 'neighbourhood' }],
  ['hamlet', { kind: 'neighbourhood', reachKm: 1 }],
]);

export function isLocality(tags: Tags): boolean {
  return SIZES.has(tags.place);
}

/** Mappers call some small towns cities, so a town's population says more where it is given. */
function sizeOf({ place, population = '' }: Tags): Size | undefined {
  const size = SIZES.get(place);
  if (size?.kind !== 'town' || !/^\d{4,}$/.test(population)) return size;
  const radiusKm = Math.ceil(Math.sqrt(Number(population) / PEOPLE_PER_SQUARE_KM / Math.PI));
  return { kind: 'town', reachKm: Math.min(radiusKm, localityReachKm.town) };
}

/** One that is mapped as a point and as an outline counts once. */
function withoutTwins(namesakes: Locality[]): Locality[] {
  return namesakes.filter(
    (one) => namesakes.find((other) => distanceKm(one, other) <= localityReachKm[one.kind]) === one,
  );
}

export function localitiesOf(features: MapFeature[]): MappedName[] {
  const localities = features.flatMap(({ tags, points }) => {
    const size = sizeOf(tags);
    const name = size && textOf(tags, 'name');
    return name && points.length > 0 ? { ...size, name, ...meanPoint(points) } : [];
  });
  const namesakes = groupBy(localities, ({ kind, name }) => `${kind} ${fold(name)}`);
  return [...namesakes.values()].flatMap(withoutTwins);
}
