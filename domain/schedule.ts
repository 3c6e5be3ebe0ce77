import { DAY } from './durations';
import { limits } from './limits';

/** Why a plan cannot be set for this instant, if it cannot. The form and the server both ask. */
export function scheduleProblem(
  instant: number,
  now: number,
): 'time-passed' | 'time-too-far' | null {
  if (instant <= now) return 'time-passed';
  if (instant > now + limits.daysAhead * DAY) return 'time-too-far';
  return null;
}
