import { localityReachKm, type GazetteerEntry, type Patch } from '@domain/area-format';
import { COVERAGE_REACH_KM } from '@domain/coverage';
import { finderOf } from '@domain/finder';
import type { Point } from '@domain/geo';
import { packHouses, roundedPoint } from '@domain/houses';

import type { AreaSource, MappedName } from './source';

type Findable = Omit<MappedName, 'kind'> & Pick<GazetteerEntry, 'kind'>;

// Their borders are unknown, so a spot answers to each of the nearest few.
const LOCALITIES_PER_POINT = 2;

/** Everything that search can find. A name outside the coverage could not centre a plan. */
export function gazetteerOf({ names, venues }: AreaSource, coverage: Patch[]): GazetteerEntry[] {
  const patchesNear = finderOf(coverage.map(([lat, lng]) => ({ lat, lng })));
  const neighbourhoodsNear = finderOf(names.filter(({ kind }) => kind === 'neighbourhood'));
  const townsNear = finderOf(names.filter(({ kind }) => kind === 'town'));

  const localitiesAt = (point: Point): string[] =>
    [
      ...neighbourhoodsNear(point, localityReachKm.neighbourhood, LOCALITIES_PER_POINT),
      ...townsNear(point, localityReachKm.town, LOCALITIES_PER_POINT),
    ].map(({ name }) => name);

  const findable: Findable[] = [
    ...names,
    ...venues.map(({ name, lat, lng }) => ({ kind: 'venue' as const, name, lat, lng })),
  ];
  return findable
    .filter((point) => patchesNear(point, COVERAGE_REACH_KM, 1).length > 0)
    .map(({ kind, name, lat, lng, reachKm, houses = [], course = [] }) => ({
      kind,
      name,
      ...roundedPoint({ lat, lng }),
      reachKm,
      within: [...new Set([{ lat, lng }, ...course].flatMap(localitiesAt))],
      ...(houses.length > 0 && { houses: packHouses(houses) }),
    }));
}
