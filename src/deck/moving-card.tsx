import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { space } from '@/theme/measures';

import { DECIDING_SHARE, verdictOf, type Verdict } from './drag';
import { Stamp } from './stamp';

/** A swiped card waits off the side of its verdict, ready to come back on undo. */
export type Slot = 'behind' | 'top' | Verdict;

/** Where each slot rests, in screen widths from the middle. */
const RESTS_AT: Record<Slot, number> = { behind: 0, top: 0, like: 1.5, pass: -1.5 };
const BEHIND_SCALE = 0.94;
const TILT_DEGREES = 14;
const SETTLE = { duration: 320, dampingRatio: 0.85 };

type Props = { slot: Slot; onSwipe: (verdict: Verdict) => void; children: ReactNode };

/** Moves to wherever its slot says, so a drag, a button and an undo all play the same motion. */
export function MovingCard({ slot, onSwipe, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const restingTravel = RESTS_AT[slot] * width;
  const restingScale = slot === 'behind' ? BEHIND_SCALE : 1;
  const travel = useSharedValue(restingTravel);
  // A button can swipe the card during a drag, and the cancelled drag must not bring it back.
  const home = useSharedValue(restingTravel);
  const scale = useSharedValue(restingScale);
  const onTop = slot === 'top';

  useEffect(() => {
    home.set(restingTravel);
    travel.set(withSpring(restingTravel, SETTLE));
  }, [home, travel, restingTravel]);
  useEffect(() => scale.set(withSpring(restingScale, SETTLE)), [scale, restingScale]);

  const drag = Gesture.Pan()
    .withTestId(`${slot}-card`)
    .enabled(onTop)
    .activeOffsetX([-space.md, space.md])
    .onUpdate((event) => travel.set(event.translationX))
    .onEnd((event, completed) => {
      const verdict = completed ? verdictOf(event.translationX, event.velocityX, width) : null;
      const goal = verdict ? RESTS_AT[verdict] * width : home.get();
      travel.set(withSpring(goal, { ...SETTLE, velocity: event.velocityX }));
      if (verdict) scheduleOnRN(onSwipe, verdict);
    });

  const moving = useAnimatedStyle(() => ({
    transform: [
      { translateX: travel.get() },
      { rotate: `${(travel.get() / width) * TILT_DEGREES}deg` },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        aria-hidden={!onTop}
        style={[StyleSheet.absoluteFill, !onTop && styles.inert, moving]}
      >
        {children}
        <Stamp verdict="like" travel={travel} solidAt={width * DECIDING_SHARE} />
        <Stamp verdict="pass" travel={travel} solidAt={-width * DECIDING_SHARE} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
