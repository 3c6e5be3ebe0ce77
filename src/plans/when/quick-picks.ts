import { plusDays, weekdayOf, withClock, type WallTime } from '@domain/wall-time';

type QuickPick = { label: string; wallTime: WallTime };

const EVENING = '19:30';
const BRUNCH = '11:00';
const FRIDAY = 4;
const SATURDAY = 5;

/** Those that still lie ahead. */
export function quickPicks(wallNow: WallTime): QuickPick[] {
  const coming = (weekday: number): WallTime =>
    plusDays(wallNow, (weekday - weekdayOf(wallNow) + 7) % 7);
  const picks = [
    { label: 'Tonight', wallTime: withClock(wallNow, EVENING) },
    { label: 'Tomorrow', wallTime: withClock(plusDays(wallNow, 1), EVENING) },
    { label: 'Friday night', wallTime: withClock(coming(FRIDAY), EVENING) },
    { label: 'Saturday brunch', wallTime: withClock(coming(SATURDAY), BRUNCH) },
  ];
  return picks.filter((pick) => pick.wallTime > wallNow);
}

/** Where the pickers start: the next evening. */
export function suggestedTime(wallNow: WallTime): WallTime {
  const tonight = withClock(wallNow, EVENING);
  return tonight > wallNow ? tonight : plusDays(tonight, 1);
}
