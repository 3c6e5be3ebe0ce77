import type { ReactNode } from 'react';

import { useLookup } from '@/api/use-call';
import { Callout } from '@/components/callout';
import { useAnnouncement } from '@/components/use-announcement';
import { useSettled } from '@/components/use-settled';

import { countWords } from './count-words';
import { choicesOf, useChoices, type StepProps } from './draft';

/** The count is advice. If it cannot be had, the form goes on without it. */
export function PlaceCountCallout({ control }: StepProps): ReactNode {
  const draft = useChoices(control);
  const choices = choicesOf({ ...draft, radiusKm: useSettled(draft.radiusKm) });
  const { data: count } = useLookup('countPlaces', choices, { keepLast: true });
  const words = choices && count && countWords(count, choices);
  useAnnouncement(words?.title);

  return words ? <Callout {...words} /> : null;
}
