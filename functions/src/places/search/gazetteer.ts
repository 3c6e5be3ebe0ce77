import { z } from 'zod';

import { gazetteerEntrySchema, localityReachKm, type GazetteerEntry } from '@domain/area-format';
import { fold } from '@domain/fold';
import { distanceKm, type Point } from '@domain/geo';

import type { Area } from '../areas';
import type { Wording } from './match';

export type Term = Point &
  Wording & { kind: GazetteerEntry['kind'] | 'area'; label: string; houses: string | undefined };

/** An area's names, ready to be scanned. */
export type Gazetteer = { area: Area; terms: Term[]; localities: Term[] };

export function prepareGazetteer(json: unknown, area: Area): Gazetteer {
  const areaName = fold(area.name);
  const itself = { ...area.center, kind: 'area' as const, name: area.name, within: [] };
  const terms = [
    { ...itself, houses: undefined },
    ...z.array(gazetteerEntrySchema).parse(json),
  ].map(({ kind, name: label, lat, lng, within, houses }): Term => {
    const name = fold(label);
    const all = ['', name, fold(within.join(' ')), areaName, ''].join(' ');
    return { kind, label, lat, lng, houses, name, all };
  });
  return {
    area,
    // The area stands for the town that it is named after.
    terms: terms.filter(({ kind, name }) => kind !== 'town' || name !== areaName),
    localities: terms.filter(({ kind }) => kind in localityReachKm),
  };
}

/** The name of the nearest neighbourhood or town, if one is near enough. */
export function localityAt(
  { localities }: Gazetteer,
  kind: keyof typeof localityReachKm,
  point: Point,
): string | undefined {
  return localities
    .filter((locality) => locality.kind === kind)
    .map((locality) => ({ label: locality.label, km: distanceKm(point, locality) }))
    .filter(({ km }) => km <= localityReachKm[kind])
    .sort((one, other) => one.km - other.km)[0]?.label;
}
