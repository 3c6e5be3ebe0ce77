import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { SheetFrame, type SheetProps } from './sheet-frame';

/** A sheet that belongs to its screen, and so gives way when a match or a link opens over it. */
export function Sheet(sheet: SheetProps): ReactNode {
  return useIsFocused() ? <SheetFrame {...sheet} /> : null;
}
