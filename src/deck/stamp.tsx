import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { defineLook } from '@/theme/look';
import { corners, space } from '@/theme/measures';

import type { Verdict } from './drag';

const stamps = {
  like: { word: 'Yes', icon: 'check', color: 'brand' },
  pass: { word: 'Pass', icon: 'x', color: 'harm' },
} as const;

type Props = {
  verdict: Verdict;
  travel: SharedValue<number>;
  /** The travel at which the stamp is solid. */
  solidAt: number;
};

export function Stamp({ verdict, travel, solidAt }: Props): ReactNode {
  const styles = useLook();
  const { word, icon, color } = stamps[verdict];
  const fading = useAnimatedStyle(() => ({
    opacity: interpolate(travel.get() / solidAt, [0.15, 0.9], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[verdict], fading]}>
      <Icon name={icon} size="xl" color={color} />
      <AppText variant="display" color={color}>
        {word}
      </AppText>
    </Animated.View>
  );
}

const useLook = defineLook((colors) => ({
  stamp: {
    position: 'absolute',
    top: space.xxl + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: space.xs,
    borderRadius: corners.card,
    pointerEvents: 'none',
  },
  like: {
    left: space.xl,
    borderColor: colors.brand,
    backgroundColor: colors.brandWash,
    transform: [{ rotate: '-12deg' }],
  },
  pass: {
    right: space.xl,
    borderColor: colors.harm,
    backgroundColor: colors.harmWash,
    transform: [{ rotate: '12deg' }],
  },
}));
