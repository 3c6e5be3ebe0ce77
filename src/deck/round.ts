import type { Place } from '@domain/place';
import type { Swipe } from '@domain/swipes';

import type { Verdict } from './drag';

export type Answer = Pick<Swipe, 'placeId' | 'liked'>;

/** One pass through some cards: the whole deck, or a second look at the passes. */
export type Round = {
  total: number;
  coming: Place[];
  /** The card that undo would bring back. */
  last: { place: Place; verdict: Verdict } | null;
};

export function roundOf(cards: Place[], answers: Answer[]): Round {
  const answered = new Set(answers.map((answer) => answer.placeId));
  const lastAnswer = answers.at(-1);
  const lastPlace = cards.find((card) => card.id === lastAnswer?.placeId);
  return {
    total: cards.length,
    coming: cards.filter((card) => !answered.has(card.id)),
    last: lastPlace ? { place: lastPlace, verdict: lastAnswer?.liked ? 'like' : 'pass' } : null,
  };
}
