import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { Providers, type Handed } from './providers';

const routes = require.context('./app');

/** The whole app. Each entry point renders this with its own backend and services. */
export function Root(handed: Handed): ReactNode {
  return (
    <Providers {...handed}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
