import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';

import { AppText } from './app-text';

const RISE = SlideInDown.duration(240);

export type SheetProps = { title: string; onClose: () => void; children: ReactNode };

export function SheetFrame({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useLook();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top }]} onAccessibilityEscape={onClose}>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.outside} />
        <Animated.View entering={RISE} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const useLook = defineLook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flex: 1, minHeight: sizes.tap },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl },
}));
