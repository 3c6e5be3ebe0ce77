import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import { plusDays, utcAsWallTime, weekdayOf, withClock } from '@domain/wall-time';

import { TOWN_CENTER } from '../../../dev/demo-town/port-alder';
import { eventually } from '../../support/eventually';
import { allLike, planWith, readPlan } from '../../support/plans';
import { readDeck, readSwipes } from '../../support/reading';

export const TOWN_ZONE = 'America/Los_Angeles';

export const OSTERIA = 'demo-osteria-marea';

/** A phone's clock in that zone. Set `ahead` to move it into the future. */
export function clockIn(zone) {
  const clock = {
    ahead: 0,
    now: () => Date.now() + clock.ahead,
    offsetMinutes: (instant) => tzOffset(zone, new Date(instant)),
  };
  return clock;
}

const townNow = () => utcAsWallTime(Date.now() + tzOffset(TOWN_ZONE, new Date()) * 60_000);

/** Worked out by a library, and not by the code under test. */
export const instantInTown = (wallTime) => parseISO(wallTime, { in: tz(TOWN_ZONE) }).getTime();

export const tomorrowAt = (clock) => withClock(plusDays(townNow(), 1), clock);

/** Next week's, so that it is never today or tomorrow. */
export const fridayAt = (clock) => withClock(plusDays(townNow(), 11 - weekdayOf(townNow())), clock);

/** A plan for the demo town's restaurants, with its cards. */
export async function townPlan(size, choices = {}) {
  const group = await planWith(size, {
    center: TOWN_CENTER,
    locationLabel: 'Old Harbour',
    ...choices,
  });
  return { ...group, cards: (await readDeck(group.maya, group.plan)).places };
}

/** Maya and Theo have matched on Osteria Marea. */
export async function matchedPlan(choices = {}) {
  const group = await townPlan(2, choices);
  await allLike(group.members, group.plan, OSTERIA);
  await eventually(async () =>
    expect((await readPlan(group.maya, group.plan)).matchedPlace).not.toBeNull(),
  );
  return group;
}

/** Waits until the server holds exactly these swipes of theirs, in this order. */
export function expectStored(person, plan, swipes) {
  return eventually(async () => expect(await readSwipes(person, plan)).toMatchObject(swipes));
}
