// The real routes. The router's own `renderRouter` turns on fake timers, which stall the network.
import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot, usePathname } from 'expo-router';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { Linking, View } from 'react-native';

const FOLDER = resolve('src/app');
const files = readdirSync(FOLDER, { recursive: true }).filter((file) => /\.tsx?$/.test(file));

// What Metro's `require.context` gives the app.
const context = Object.assign((key) => jest.requireActual(resolve(FOLDER, key)), {
  keys: () => files.map((file) => `./${file}`),
});

function PathProbe({ children }) {
  return (
    <View testID="path" nativeID={usePathname()}>
      {children}
    </View>
  );
}

export const Routes = () => <ExpoRoot context={context} wrapper={PathProbe} />;

export const currentPath = () => screen.getByTestId('path').props.nativeID;

/** Takes a whole link, or a path within the app. */
const urlOf = (link) => link.replace(/^\//, 'yeswhere://');

export function setLaunchLink(link) {
  getLinkingURL.mockReturnValue(urlOf(link));
  Linking.getInitialURL.mockResolvedValue(urlOf(link));
}

export function followLink(link) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url: urlOf(link) }));
}
