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

const KINDS = new Map<string | undefined, Locality['kind']>([
  ['city', 'town'],
  ['town', 'town'],
  ['village', 'town'],
  ['borough', 'neighbourhood'],
  ['suburb', 'neighbourhood'],
  ['quarter', 'neighbourhood'],
  ['neighbourhood', 'neighbourhood'],
  ['hamlet', 'neighbourhood'],
]);

export function isLocality(tags: Tags): boolean {
  return KINDS.has(tags.place);
}

/** One that is mapped as a point and as an outline counts once. */
function withoutTwins(namesakes: Locality[]): Locality[] {
  return namesakes.filter(
    (one) => namesakes.find((other) => distanceKm(one, other) <= localityReachKm[one.kind]) === one,
  );
}

export function localitiesOf(features: MapFeature[]): MappedName[] {
  const localities = features.flatMap(({ tags, points }) => {
    const kind = KINDS.get(tags.place);
    const name = kind && textOf(tags, 'name');
    return name && points.length > 0 ? { kind, name, ...meanPoint(points) } : [];
  });
  const namesakes = groupBy(localities, ({ kind, name }) => `${kind} ${fold(name)}`);
  return [...namesakes.values()].flatMap(withoutTwins);
}
