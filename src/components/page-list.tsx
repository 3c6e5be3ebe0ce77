import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { space } from '@/theme/measures';

const APPEAR = FadeIn.duration(260);

// New rows arrive at the top, and should push the others down rather than land out of sight.
const NO_ANCHOR = { disabled: true };

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** The list inside a `PageFrame`. */
export function PageList<Item>(list: FlashListProps<Item>): ReactNode {
  return (
    <Animated.View entering={APPEAR} style={styles.fill}>
      <FlashList
        ItemSeparatorComponent={Gap}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        {...list}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gap: { height: space.md },
  content: { paddingHorizontal: space.page, paddingTop: space.sm, paddingBottom: space.xl },
});
