import { StyleSheet, useWindowDimensions } from 'react-native';

import { useScheme } from './appearance';
import { colorSets, type Colors } from './colors';
import { sizes } from './measures';

export function useColors(): Colors {
  return colorSets[useScheme()];
}

/** Builds a component's styles for both schemes, and gives a hook that picks the current one. */
export function defineLook<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const byScheme = {
    light: StyleSheet.create(build(colorSets.light)),
    dark: StyleSheet.create(build(colorSets.dark)),
  };
  return function useLook() {
    return byScheme[useScheme()];
  };
}

/** Large text takes up room just as a small phone lacks it, so both count. */
export function useRoom(): { short: boolean; cramped: boolean; narrow: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    short: height / fontScale < sizes.shortScreen,
    cramped: height / fontScale < sizes.crampedScreen,
    narrow: width / fontScale < sizes.narrowScreen,
  };
}
