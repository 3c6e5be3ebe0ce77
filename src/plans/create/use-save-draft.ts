import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useAction, type Action } from '@/api/use-call';
import { useFormats } from '@/device/use-formats';
import { clipped } from '@domain/fields';
import { limits } from '@domain/limits';

import { defaultTitle } from '../plan-words';
import { useEnterPlan } from '../use-enter-plan';
import { choicesOf, type Draft } from './draft';

export function useSaveDraft(): { save: (draft: Draft) => void; creating: Action<'createPlan'> } {
  const formats = useFormats();
  const creating = useAction('createPlan', { onSuccess: useEnterPlan() });
  // The same draft keeps its id, so a double tap or a retry after a lost reply makes one plan.
  const requestIds = useRef(new Map<string, string>());

  function save(draft: Draft): void {
    const choices = choicesOf(draft);
    if (!draft.spot || !choices) return;

    const fingerprint = JSON.stringify(draft);
    const requestId = requestIds.current.get(fingerprint) ?? randomUUID();
    requestIds.current.set(fingerprint, requestId);

    creating.mutate({
      ...choices,
      requestId,
      title: draft.title ?? defaultTitle(draft.scheduledFor, formats),
      locationLabel: clipped(draft.spot.label, limits.locationLabelLength),
    });
  }

  return { save, creating };
}
