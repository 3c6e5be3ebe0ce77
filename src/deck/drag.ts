export type Verdict = 'like' | 'pass';

/** How far across the screen a card must go to count. */
export const DECIDING_SHARE = 0.3;

// A flick counts for where the card would be this many seconds later.
const FLICK_SECONDS = 0.12;
const LEAST_TRAVEL = 40;

/** What letting go of a card means. `null` sends it back to the middle. */
export function verdictOf(travel: number, velocity: number, screenWidth: number): Verdict | null {
  'worklet';
  const reach = travel + velocity * FLICK_SECONDS;
  const firm = Math.abs(travel) >= LEAST_TRAVEL && Math.abs(reach) >= screenWidth * DECIDING_SHARE;
  if (!firm || Math.sign(reach) !== Math.sign(travel)) return null;
  return travel > 0 ? 'like' : 'pass';
}
