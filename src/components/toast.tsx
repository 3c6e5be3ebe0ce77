import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import { SECOND } from '@domain/durations';

import { AppText } from './app-text';
import { explain } from './explain';
import { Tappable } from './tappable';
import { useAnnouncement } from './use-announcement';

type ToastAction = { label: string; onPress: () => void };
type Toast = { message: string; action?: ToastAction };

const TIME_TO_READ = 4 * SECOND;
const TIME_TO_ACT = 8 * SECOND;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
}

export function showError(error: unknown): void {
  showToast(explain(error));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

/** Toasts hang below the top bar, where they cover no button, tab or keyboard. */
export function ToastHost(): ReactNode {
  const styles = useLook();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? TIME_TO_ACT : TIME_TO_READ);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.lane, { top: insets.top + sizes.tap + space.lg }]}>
      <Animated.View key={message} entering={FadeInUp} style={styles.toast}>
        <AppText variant="label" color="page" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="strong" color="brandWash">
              {action.label}
            </AppText>
          </Tappable>
        )}
      </Animated.View>
    </View>
  );
}

const useLook = defineLook((colors) => ({
  lane: {
    position: 'absolute',
    left: space.page,
    right: space.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: corners.card,
    backgroundColor: colors.text,
  },
  message: { paddingVertical: space.md },
  action: { minHeight: sizes.tap, minWidth: sizes.tap, justifyContent: 'center' },
}));
