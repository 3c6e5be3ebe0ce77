import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';

import { useBackend } from './account';

/** Firestore cannot hear a phone's network return, and would wait out up to a minute of backoff. */
export function usePromptReconnect(): void {
  const { db } = useBackend();
  useEffect(
    () =>
      onlineManager.subscribe((online) => {
        if (online) void disableNetwork(db).then(() => enableNetwork(db));
      }),
    [db],
  );
}
