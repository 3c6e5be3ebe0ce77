import type { Point } from '@domain/geo';
import type { Spot } from '@domain/place';

import { countryOf, type Area } from '../areas';
import { localityAt, type Gazetteer } from './gazetteer';

/** A spot whose area is still in the server's own form. */
export type Location = Omit<Spot, 'area'> & { area: Area };

export function centerOf(area: Area): Location {
  return { ...area.center, kind: 'area', label: area.name, detail: countryOf(area), area };
}

/** Adds the second line, which names what the location lies in. */
export function locationIn(
  gazetteer: Gazetteer,
  { kind, label, lat, lng }: Pick<Spot, 'kind' | 'label' | 'lat' | 'lng'>,
): Location {
  const { area } = gazetteer;
  if (kind === 'area') return centerOf(area);

  const isLocality = kind === 'town' || kind === 'neighbourhood';
  const neighbourhood = isLocality ? null : localityAt(gazetteer, 'neighbourhood', { lat, lng });
  const town = kind === 'town' ? null : localityAt(gazetteer, 'town', { lat, lng });
  const around = [neighbourhood, town ?? area.name].filter((name) => name && name !== label);
  return {
    lat,
    lng,
    kind,
    label,
    detail: [...new Set(around)].join(', ') || countryOf(area),
    area,
  };
}

/** Names a position after its neighbourhood, or else its town, or else its area. */
export function locationAt(gazetteer: Gazetteer, { lat, lng }: Point): Location {
  for (const kind of ['neighbourhood', 'town'] as const) {
    const label = localityAt(gazetteer, kind, { lat, lng });
    if (label !== undefined) return locationIn(gazetteer, { kind, label, lat, lng });
  }
  return { ...centerOf(gazetteer.area), lat, lng };
}
