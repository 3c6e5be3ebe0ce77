import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** For a screen with a dark ground in both schemes, while it is the one in front. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
