import type { Formats } from '@/device/formats';

const KM_IN_MILE = 1.609344;
const FEET_IN_MILE = 5280;

const toTens = (value: number): number => Math.max(10, Math.round(value / 10) * 10);
const toTenths = (value: number): number => Math.round(value * 10) / 10;

/** "450 m", "1.2 km", "300 ft" or "0.8 mi" */
export function distanceWords(km: number, { usesMiles }: Pick<Formats, 'usesMiles'>): string {
  if (usesMiles) {
    const miles = km / KM_IN_MILE;
    return miles < 0.1 ? `${toTens(miles * FEET_IN_MILE)} ft` : `${toTenths(miles)} mi`;
  }
  const metres = toTens(km * 1000);
  return metres < 1000 ? `${metres} m` : `${toTenths(km)} km`;
}
