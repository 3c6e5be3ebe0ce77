import { z } from 'zod';

import { gazetteerEntrySchema, localityReachKm, type GazetteerEntry } from '@domain/area-format';
import { fold } from '@domain/fold';
import { distanceKm, type Point } from '@domain/geo';
import { unpackHouses, type House } from '@domain/houses';

import { countryOf, type Area } from '../areas';
import type { Wording } from './match';

type Entry = Omit<GazetteerEntry, 'kind'> & { kind: GazetteerEntry['kind'] | 'area' };

export type Term = Omit<Entry, 'name' | 'within'> & Wording & { label: string };

/** An area's names, ready to be scanned. */
export type Gazetteer = { area: Area; terms: Term[]; localities: Term[] };

export function prepareGazetteer(json: unknown, area: Area): Gazetteer {
  const areaName = fold(area.name);
  const region = fold(`${area.name} ${countryOf(area)}`);
  const entries: Entry[] = [
    { ...area.center, kind: 'area', name: area.name, within: [] },
    ...z.array(gazetteerEntrySchema).parse(json),
  ];
  const terms = entries.map(({ kind, name: label, lat, lng, within, reachKm, houses }) => {
    const name = fold(label);
    const all = ['', name, fold(within.join(' ')), region, ''].join(' ');
    return { kind, label, lat, lng, reachKm, houses, name, all };
  });
  return {
    area,
    // The area stands for the town that it is named after.
    terms: terms.filter(({ kind, name }) => kind !== 'town' || name !== areaName),
    localities: terms.filter(({ kind }) => kind in localityReachKm),
  };
}

export function housesOf({ houses }: Term): House[] {
  return houses ? unpackHouses(houses) : [];
}

/** The neighbourhood or town with the best claim to a point: a city's outweighs a village's. */
export function localityAt(
  { localities }: Gazetteer,
  kind: keyof typeof localityReachKm,
  point: Point,
): string | undefined {
  return localities
    .filter((locality) => locality.kind === kind)
    .map(({ label, lat, lng, reachKm = localityReachKm[kind] }) => ({
      label,
      shareOfReach: distanceKm(point, { lat, lng }) / reachKm,
    }))
    .filter(({ shareOfReach }) => shareOfReach <= 1)
    .sort((one, other) => one.shareOfReach - other.shareOfReach)[0]?.label;
}
