import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import { textStyles } from '@/theme/typography';

type Props = { label: string; text: string; onPress: () => void };

/** Shows a date or time, and opens its picker where the platform has no inline one. */
export function PickerPill({ label, text, onPress }: Props): ReactNode {
  const styles = useLook();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

const useLook = defineLook((colors) => ({
  pill: {
    flexShrink: 1,
    minHeight: sizes.tap,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corners.input,
    backgroundColor: colors.quiet,
  },
  pressed: { opacity: 0.6 },
  text: { ...textStyles.label, color: colors.text },
}));
