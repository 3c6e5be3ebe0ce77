import type { Formats } from '@/device/formats';
import type { Mood } from '@/theme/colors';
import { hoursStatusAt, MINUTES_IN_DAY, type WeekHours } from '@domain/hours';
import { daysBetween, plusMinutes, type WallTime } from '@domain/wall-time';

import { shortClockWords, weekdayWords } from './time-words';

/** The moment that hours are judged at, on the place's clock: a plan's time, or else now. */
export type Visit = { at: WallTime; planned: boolean };

type HoursWords = { mood: Mood; headline: string; detail?: string };

const CLOSING_SOON_MINUTES = 60;

function dayAndClock(wallTime: WallTime, formats: Formats): string {
  return `${weekdayWords(wallTime)} ${shortClockWords(wallTime, formats)}`;
}

function openWords(minutesLeft: number, visit: Visit, formats: Formats): HoursWords {
  const closing = plusMinutes(visit.at, minutesLeft);
  const closes =
    minutesLeft < MINUTES_IN_DAY
      ? shortClockWords(closing, formats)
      : dayAndClock(closing, formats);

  if (minutesLeft <= CLOSING_SOON_MINUTES) {
    return visit.planned
      ? { mood: 'caution', headline: `Closes ${minutesLeft} min after you arrive` }
      : { mood: 'caution', headline: 'Closes soon', detail: `at ${closes}` };
  }
  return visit.planned
    ? {
        mood: 'good',
        headline: `Open ${dayAndClock(visit.at, formats)}`,
        detail: `until ${closes}`,
      }
    : { mood: 'good', headline: `Open until ${closes}` };
}

function closedWords(minutesToWait: number | null, visit: Visit, formats: Formats): HoursWords {
  if (minutesToWait === null) {
    return { mood: 'harm', headline: visit.planned ? 'Closed that week' : 'Closed this week' };
  }
  const opening = plusMinutes(visit.at, minutesToWait);
  const opens =
    daysBetween(visit.at, opening) === 0
      ? shortClockWords(opening, formats)
      : dayAndClock(opening, formats);
  return visit.planned
    ? {
        mood: 'harm',
        headline: `Closed ${dayAndClock(visit.at, formats)}`,
        detail: `opens ${opens}`,
      }
    : { mood: 'harm', headline: `Closed, opens ${opens}` };
}

/** Unknown hours matter only to a plan with a time. Otherwise they get no words at all. */
export function hoursWords(
  hours: WeekHours | null,
  visit: Visit,
  formats: Formats,
): HoursWords | null {
  const status = hoursStatusAt(hours, visit.at);
  switch (status.state) {
    case 'unknown':
      return visit.planned ? { mood: 'plain', headline: 'Hours not listed' } : null;
    case 'always-open':
      return { mood: 'good', headline: 'Open 24 hours' };
    case 'open':
      return openWords(status.minutesToClose, visit, formats);
    case 'closed':
      return closedWords(status.minutesToOpen, visit, formats);
  }
}

export function hoursSentence({ headline, detail }: HoursWords): string {
  return detail ? `${headline}, ${detail}` : headline;
}
