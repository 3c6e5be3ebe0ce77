import type { CalloutProps } from '@/components/callout';
import { counted } from '@/components/wording';
import type { DeckChoices, PlaceCount } from '@domain/calls';
import { limits } from '@domain/limits';

function hoursBreakdown({ deckSize, unknownHours }: PlaceCount): string {
  const open = deckSize - unknownHours;
  return [
    open > 0 && `${open} open then`,
    unknownHours > 0 && `${unknownHours} with no hours listed`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function countWords(
  count: PlaceCount,
  choices: Pick<DeckChoices, 'radiusKm' | 'scheduledFor'>,
): CalloutProps {
  const { deckSize, closed } = count;
  const advice =
    choices.radiusKm < limits.radiusKm.max
      ? 'Widen the radius or add more kinds of place.'
      : 'Add more kinds of place.';

  if (deckSize === 0 && closed > 0) {
    return {
      mood: 'harm',
      title: 'Everything in range is closed then',
      detail: 'Try another time, or choose Any time.',
    };
  }
  if (deckSize === 0) return { mood: 'harm', title: 'No places in range', detail: advice };
  if (deckSize < limits.smallDeckSize) {
    const shut = closed > 0 ? `${closed} more ${closed === 1 ? 'is' : 'are'} closed then. ` : '';
    return {
      mood: 'caution',
      title: `Only ${counted(deckSize, 'place')} to swipe`,
      detail: shut + advice,
    };
  }
  return {
    mood: 'good',
    title: `${deckSize} places to swipe`,
    detail: choices.scheduledFor
      ? hoursBreakdown(count)
      : `Within ${choices.radiusKm} km, nearest first`,
  };
}
