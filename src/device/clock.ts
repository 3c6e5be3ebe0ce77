export type Clock = {
  now: () => number;
  /** How far east of UTC the phone's own zone is at that instant. */
  offsetMinutes: (instant: number) => number;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  offsetMinutes: (instant) => -new Date(instant).getTimezoneOffset(),
};
