import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { feel, type Feeling } from '@/device/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const SPRING = { duration: 150 };
const DISABLED = { opacity: 0.45 };

export type TappableProps = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  onPress: () => void;
  feeling?: Feeling;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be pressed: it gives under the thumb. */
export function Tappable({ onPress, feeling, style, ...pressable }: TappableProps): ReactNode {
  const scale = useSharedValue(1);
  const give = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        if (feeling) feel(feeling);
        onPress();
      }}
      style={[style, pressable.disabled && DISABLED, give]}
      {...pressable}
    />
  );
}
