import { Platform } from 'react-native';

import { openOutside } from '@/components/outside';
import type { Point } from '@domain/geo';

import { mapsLink } from './links';

export function showRouteTo(point: Point): void {
  openOutside(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${point.lat},${point.lng}`
      : mapsLink(point),
  );
}
