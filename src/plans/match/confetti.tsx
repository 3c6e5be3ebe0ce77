import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { confettiColors } from '@/theme/colors';
import { useRoom } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';

const PIECE_COUNT = 26;
const BURST = { duration: 1100, easing: Easing.out(Easing.cubic) };

// Multiples of an irrational number scatter evenly, and land in the same places on every draw.
const pieces = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  across: (index + 0.5) / PIECE_COUNT,
  down: (index * Math.SQRT2) % 1,
  degrees: ((index * Math.E) % 1) * 720,
  color: confettiColors[index % confettiColors.length],
}));

/** Bursts from the card and settles along the top. With Reduce Motion it is simply there. */
export function Confetti(): ReactNode {
  const flight = useSharedValue(0);
  useEffect(() => flight.set(withTiming(1, BURST)), [flight]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {pieces.map((piece) => (
        <Piece key={piece.across} {...piece} flight={flight} />
      ))}
    </View>
  );
}

type PieceProps = (typeof pieces)[number] & { flight: SharedValue<number> };

function Piece({ across, down, degrees, color, flight }: PieceProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const besideCloseButton = space.page + sizes.control;
  const x = besideCloseButton + across * (width - besideCloseButton - space.md);
  const y = top + space.xs + down * sizes.control;

  // On a short screen the headline stands where the pieces would settle, so they fade instead.
  const restingOpacity = useRoom().short ? 0 : 1;

  const flying = useAnimatedStyle(() => ({
    opacity: interpolate(flight.get(), [0.9, 1], [1, restingOpacity], 'clamp'),
    transform: [
      { translateX: interpolate(flight.get(), [0, 1], [width / 2, x]) },
      { translateY: interpolate(flight.get(), [0, 1], [height / 2, y]) },
      { rotate: `${flight.get() * degrees}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: color }, flying]} />;
}

const styles = StyleSheet.create({
  sky: { pointerEvents: 'none' },
  piece: { position: 'absolute', width: space.md, height: sizes.bar, borderRadius: corners.round },
});
