import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import type { Scheme } from './colors';

// It belongs to the phone rather than to an account, so it outlasts signing out.
const STORAGE_KEY = 'yeswhere/appearance';

const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type AppearanceChoice = z.infer<typeof appearanceSchema>;

type AppearanceState = { choice: AppearanceChoice; system: Scheme; loaded: boolean };

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

export const useAppearance = create<AppearanceState>(() => ({
  choice: 'system',
  system: systemScheme(),
  loaded: false,
}));

// One listener for the whole app, where `useColorScheme` would add one for every piece of text.
Appearance.addChangeListener(() => useAppearance.setState({ system: systemScheme() }));

export async function loadAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useAppearance.setState({ choice: appearanceSchema.parse(stored), loaded: true });
}

export async function chooseAppearance(choice: AppearanceChoice): Promise<void> {
  useAppearance.setState({ choice });
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export function useScheme(): Scheme {
  return useAppearance(({ choice, system }) => (choice === 'system' ? system : choice));
}
