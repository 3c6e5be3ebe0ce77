import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { defineLook } from '@/theme/look';
import { corners, sizes } from '@/theme/measures';
import { limits } from '@domain/limits';

const { min, max, standard } = limits.radiusKm;
const GUIDES_KM = [1, standard, 10, max];

/** On a log scale, so that a step between two short distances still shows. */
function circleFor(km: number): { width: number; height: number } {
  const share = Math.log(km / min) / Math.log(max / min);
  const across = sizes.tap + share * (sizes.figure - sizes.tap);
  return { width: across, height: across };
}

/** A circle around a pin, which grows with the radius. */
export function RangeRings({ radiusKm }: { radiusKm: number }): ReactNode {
  const styles = useLook();
  return (
    <View aria-hidden style={styles.figure}>
      {GUIDES_KM.map((km) => (
        <View key={km} style={[styles.ring, circleFor(km)]} />
      ))}
      <View style={[styles.ring, styles.range, circleFor(radiusKm)]}>
        <Icon name="map-pin" size="lg" color="brand" />
      </View>
    </View>
  );
}

const useLook = defineLook((colors) => ({
  figure: { height: sizes.figure, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: corners.round,
    borderWidth: sizes.border,
    borderColor: colors.quiet,
  },
  range: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.brand,
    backgroundColor: colors.brandWash,
  },
}));
