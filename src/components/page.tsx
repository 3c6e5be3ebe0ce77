import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/theme/colors';
import { useColors, useRoom } from '@/theme/look';
import { space } from '@/theme/measures';
import { CONTROL_SCALE } from '@/theme/typography';

import { TextScaleCap } from './app-text';

type Props = {
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  ground?: ColorName;
  inTab?: boolean;
  children: ReactNode;
};

/** A screen's frame, clear of the status bar, home bar and keyboard. Its content does not scroll. */
export function PageFrame({
  header,
  footer,
  ground = 'page',
  inTab = false,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // On iOS a tab runs under the tab bar, which its inset includes. On Android it ends above the bar.
  const bottom = inTab && Platform.OS !== 'ios' ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.frame, { backgroundColor: colors[ground] }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottom }]}>
        <TextScaleCap value={CONTROL_SCALE}>
          {header && <View style={styles.header}>{header}</View>}
        </TextScaleCap>
        <View style={styles.fill}>{children}</View>
        <TextScaleCap value={CONTROL_SCALE}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </TextScaleCap>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls. With very large text, the footer scrolls too and leaves it room. */
export function Page({ children, footer, ...frame }: Props): ReactNode {
  const { cramped } = useRoom();
  return (
    <PageFrame {...frame} footer={!cramped && footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
        {cramped && footer}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { gap: space.md, paddingHorizontal: space.page, paddingVertical: space.sm },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
