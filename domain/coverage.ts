import type { Patch } from './area-format';
import { distanceKm, type Point } from './geo';

/** An area covers the ground within this distance of one of its patches. */
export const COVERAGE_REACH_KM = 2.5;

/** How many of an area's features lie around a point. None means that it is not covered. */
export function featuresAround(
  coverage: Patch[],
  point: Point,
  reachKm: number = COVERAGE_REACH_KM,
): number {
  return coverage
    .filter(([lat, lng]) => distanceKm(point, { lat, lng }) <= reachKm)
    .reduce((sum, [, , features]) => sum + features, 0);
}
