import type { Formats } from '@/device/formats';
import { MINUTES_IN_DAY, type Opening, type WeekHours } from '@domain/hours';
import { plusMinutes } from '@domain/wall-time';

import { shortClockWords } from './time-words';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const ANY_MIDNIGHT = '2001-01-01T00:00';

/** A late night stays with the day it began on. Only a longer stretch is cut at each midnight. */
function byDay(opening: Opening): Opening[] {
  if (opening.closes - opening.opens < MINUTES_IN_DAY) return [opening];
  const midnight = (Math.floor(opening.opens / MINUTES_IN_DAY) + 1) * MINUTES_IN_DAY;
  const rest = midnight < opening.closes ? byDay({ ...opening, opens: midnight }) : [];
  return [{ ...opening, closes: midnight }, ...rest];
}

function openingWords({ opens, closes, unsure }: Opening, formats: Formats): string {
  const clock = (minutes: number): string =>
    shortClockWords(plusMinutes(ANY_MIDNIGHT, minutes), formats);
  if (closes - opens === MINUTES_IN_DAY) return unsure ? 'May be open' : 'Open 24 hours';
  return `${unsure ? 'Maybe ' : ''}${clock(opens)} – ${clock(closes)}`;
}

/** Monday to Sunday, each with its openings in words. */
export function weekTable(hours: WeekHours, formats: Formats): { day: string; lines: string[] }[] {
  const pieces = hours
    .flatMap(byDay)
    .sort((a, b) => (a.opens % MINUTES_IN_DAY) - (b.opens % MINUTES_IN_DAY));
  return DAY_NAMES.map((day, weekday) => {
    const lines = pieces
      .filter(({ opens }) => Math.floor(opens / MINUTES_IN_DAY) % 7 === weekday)
      .map((piece) => openingWords(piece, formats));
    return { day, lines: lines.length > 0 ? lines : ['Closed'] };
  });
}
