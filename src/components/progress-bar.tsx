import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineLook } from '@/theme/look';
import { corners, sizes } from '@/theme/measures';

/** Always stands beside its count in words, which is what a screen reader gets. */
export function ProgressBar({ done, total }: { done: number; total: number }): ReactNode {
  const styles = useLook();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { flex: done }]} />
      <View style={{ flex: total - done }} />
    </View>
  );
}

const useLook = defineLook((colors) => ({
  track: {
    height: sizes.bar,
    flexDirection: 'row',
    borderRadius: corners.round,
    backgroundColor: colors.quiet,
  },
  done: { borderRadius: corners.round, backgroundColor: colors.brand },
}));
