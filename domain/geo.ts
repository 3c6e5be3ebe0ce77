import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Great-circle distance, by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const northSouth = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, northSouth + narrowing * eastWest)));
}
