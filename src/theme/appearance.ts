import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import type { Scheme } from './colors';

// It belongs to the phone rather than to an account, so it outlasts signing out.
const STORAGE_KEY = 'yeswhere/appearance';

const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type AppearanceChoice = z.infer<typeof appearanceSchema>;

export const useAppearance = create<{ choice: AppearanceChoice; loaded: boolean }>(() => ({
  choice: 'system',
  loaded: false,
}));

export async function loadAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useAppearance.setState({ choice: appearanceSchema.parse(stored), loaded: true });
}

export async function chooseAppearance(choice: AppearanceChoice): Promise<void> {
  useAppearance.setState({ choice });
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export function useScheme(): Scheme {
  const system = useColorScheme();
  const choice = useAppearance((state) => state.choice);
  if (choice !== 'system') return choice;
  return system === 'dark' ? 'dark' : 'light';
}
