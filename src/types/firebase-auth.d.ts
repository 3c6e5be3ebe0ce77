import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only Auth's React Native build has this, and TypeScript resolves the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
