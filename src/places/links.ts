import { Platform } from 'react-native';

import { openOutside } from '@/components/outside';
import type { Point } from '@domain/geo';

/** Opens on any phone or computer, so it suits a shared message. */
export function mapsLink({ lat, lng }: Point): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

export function showRouteTo(point: Point): void {
  openOutside(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${point.lat},${point.lng}`
      : mapsLink(point),
  );
}
