import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Feed } from './feeds';
import { useSavedValue } from './use-saved-value';

export type Listening = { failed: boolean; retry: () => void };

/** `data` is `undefined` until the phone's copy or the server has it. */
export type Live<Data> = Listening & { data: Data | undefined };

/** Hands each answer of a feed to `onData`. A feed's key is its identity. */
export function useListener<Data>(
  feed: Feed<Data>,
  onData: (data: Data) => void,
  enabled = true,
): Listening {
  const [failed, setFailed] = useState(false);
  const deliver = useEffectEvent(onData);
  const listen = useEffectEvent(feed.listen);

  // Firestore drops a listener after an error. Each return to the app earns it another try.
  useEffect(() => focusManager.subscribe(() => setFailed(false)), []);

  useEffect(() => {
    if (!enabled || failed) return;
    return listen(
      (data) => deliver(data),
      () => setFailed(true),
    );
  }, [feed.key, enabled, failed]);

  return { failed, retry: () => setFailed(false) };
}

/** Starts from the phone's copy of a feed, and keeps that copy up to date. */
export function useFeed<Data>(feed: Feed<Data>, enabled = true): Live<Data> {
  const [data, keep] = useSavedValue(feed.key, feed.schema);
  return { data, ...useListener(feed, keep, enabled) };
}
