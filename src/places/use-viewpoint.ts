import { useFormats } from '@/device/use-formats';
import { useNow } from '@/device/use-now';
import { usePosition } from '@/device/use-position';
import { distanceKm, type Point } from '@domain/geo';
import type { AreaInfo } from '@domain/place';
import { wallTimeOf, type Plan } from '@domain/plan';
import { wallTimeAt } from '@domain/zone';

import type { Viewpoint } from './place-words';

/** From further than this beyond a plan's edge, every card would show much the same distance. */
const FAR_AWAY_KM = 25;

/** Looks at a place from here and now. */
export function useViewpoint(area: AreaInfo): Viewpoint {
  const now = useNow();
  return {
    area,
    visit: { at: wallTimeAt(area.zone, now), planned: false },
    origin: usePosition(),
    formats: useFormats(),
  };
}

function originFor(plan: Plan, position: Point | null): Point {
  const center = { lat: plan.centerLat, lng: plan.centerLng };
  return position && distanceKm(position, center) <= plan.radiusKm + FAR_AWAY_KM
    ? position
    : center;
}

/** Looks at a place at the plan's time, while that lies ahead. */
export function usePlanViewpoint(plan: Plan): Viewpoint {
  const here = useViewpoint(plan.area);
  const plannedFor = wallTimeOf(plan);
  return {
    ...here,
    visit:
      plannedFor && plannedFor > here.visit.at ? { at: plannedFor, planned: true } : here.visit,
    origin: originFor(plan, here.origin),
  };
}
