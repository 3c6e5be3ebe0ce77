import { useState, type ReactNode } from 'react';

import type { PlanProps } from '@/plans/with-plan';
import { useSwipeQueue } from '@/swipes/swipe-queue-provider';
import type { Place } from '@domain/place';
import type { Operation, Swipe } from '@domain/swipes';

import { CardTable } from './card-table';
import { roundOf, type Answer } from './round';

type Props = PlanProps & { deck: Place[]; swipes: Swipe[]; onDone: (lastPlaceId: string) => void };

/** Deals the passes again. Each answer overwrites its pass, so the progress that others see stays. */
export function SecondLook({ plan, deck, swipes, onDone }: Props): ReactNode {
  const queue = useSwipeQueue();
  const [passedIds] = useState(() =>
    swipes.filter((swipe) => !swipe.liked).map((swipe) => swipe.placeId),
  );
  const [answers, setAnswers] = useState<Answer[]>([]);
  const round = roundOf(
    deck.filter((place) => passedIds.includes(place.id)),
    answers,
  );
  const [top, next] = round.coming;

  function act(place: Place, action: Operation['action']): void {
    queue.add(plan.id, place.id, action);
    const others = answers.filter((answer) => answer.placeId !== place.id);
    if (action === 'undo') setAnswers(others);
    else if (next) setAnswers([...others, { placeId: place.id, liked: action === 'like' }]);
    else onDone(place.id);
  }

  return top && <CardTable plan={plan} title="Second look" round={round} top={top} onAct={act} />;
}
