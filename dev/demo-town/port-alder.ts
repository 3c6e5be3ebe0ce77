import type { Point } from '@domain/geo';

/** The middle of Old Harbour, in the fictional town of Port Alder. */
export const TOWN_CENTER: Point = { lat: 44.62, lng: -124.05 };
