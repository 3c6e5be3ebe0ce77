import type { Formats } from '@/device/formats';
import type { Reminder } from '@/device/messages';
import { clockWords } from '@/places/time-words';
import { HOUR } from '@domain/durations';
import type { Plan } from '@domain/plan';
import { wantsToHear, type Profile } from '@domain/profile';
import { wallTimeAt } from '@domain/zone';

const NOTICE_PERIOD = 2 * HOUR;

/**
 * Every reminder that still holds. Working them out afresh from the plans is what
 * makes one follow a moved date, and go when its plan does.
 */
export function remindersFor(
  plans: Plan[],
  profile: Profile,
  now: number,
  formats: Formats,
): Reminder[] {
  if (!wantsToHear(profile, 'reminders')) return [];
  return plans.flatMap(({ id, title, area, scheduledAt, matchedPlace }) => {
    if (!matchedPlace || scheduledAt === null || scheduledAt <= now) return [];
    return {
      id: `reminder-${id}-${scheduledAt}`,
      at: scheduledAt - NOTICE_PERIOD,
      title: `Coming up: ${matchedPlace.name}`,
      body: `${title} starts at ${clockWords(wallTimeAt(area.zone, scheduledAt), formats)}.`,
      opens: { screen: 'match', planId: id },
    };
  });
}
