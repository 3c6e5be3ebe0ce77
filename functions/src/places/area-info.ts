import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

import { areaHeaderSchema } from '@domain/area-format';
import { DAY } from '@domain/durations';
import type { AreaInfo } from '@domain/place';
import type { Zone } from '@domain/zone';

import { zoneFrom } from './zone-offsets';

/** As much of an area as making a card takes. */
export const areaFactsSchema = areaHeaderSchema.omit({
  format: true,
  center: true,
  coverage: true,
});
export type AreaFacts = z.infer<typeof areaFactsSchema>;

// Scanning a zone for its changes is slow, and one scan serves all day.
const zones = new LRUCache<string, Zone>({ max: 100 });

function zoneOn(name: string, now: number): Zone {
  const key = `${name} ${Math.floor(now / DAY)}`;
  const zone = zones.get(key) ?? zoneFrom(name, now);
  zones.set(key, zone);
  return zone;
}

export function areaInfoOf(area: AreaFacts, now: number): AreaInfo {
  const { id, name, zoneName, currencySign, dataDate, credit, creditUrl } = area;
  return { id, name, zone: zoneOn(zoneName, now), currencySign, dataDate, credit, creditUrl };
}
