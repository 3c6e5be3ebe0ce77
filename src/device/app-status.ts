import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useServices } from './services';

/** Feeds TanStack Query's two signals, which the rest of the app reads as well. */
export function useReportAppStatus(): void {
  const { watchConnection } = useServices();

  useEffect(() => watchConnection((online) => onlineManager.setOnline(online)), [watchConnection]);

  useEffect(() => {
    const report = (state: AppStateStatus): void => focusManager.setFocused(state !== 'background');
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  }, []);
}

const watchOnline = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const watchFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(watchFocus, () => focusManager.isFocused());
}
