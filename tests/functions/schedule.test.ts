import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY } from '@domain/durations';

import { allLike } from '../../dev/emulators/planning';
import { writeArea } from '../../importer/area/write-area';
import { serverInProcess } from '../support/in-process';
import { refusalOf } from '../support/refusals';

// Adelaide is 10:30 ahead of UTC in its summer and 9:30 in winter. In 2027 its clocks go back
// from 3 AM on 4 April, and forward from 2 AM on 3 October.
const center = { lat: -34.93, lng: 138.6 };
const FRIDAY_NIGHT = '2027-01-15T19:30';
const FRIDAY_NIGHT_UTC = Date.parse('2027-01-15T09:00Z');
const MONDAY_NOON = '2027-01-18T12:00';
const WINTER_FRIDAY = '2027-07-16T19:30';

const [BAR, ROOFTOP, CLUB, DINER] = ['demo-1', 'demo-2', 'demo-3', 'demo-4'];
const venues = [
  ['bar', 'Fr 18:00-02:00'],
  ['bar', 'Jan-Mar 17:00-23:00'],
  ['nightlife', 'Sa 22:00-03:00'],
  ['restaurant', null],
].map(([category, openingHours], index) => ({
  ...{
    kind: null,
    address: null,
    website: null,
    phone: null,
    brand: null,
    cuisines: [],
    features: [],
  },
  providerId: `demo/${index + 1}`,
  name: `Venue ${index + 1}`,
  lat: center.lat + index / 1000,
  lng: center.lng,
  category,
  openingHours,
}));

const dataFolder = mkdtempSync(join(tmpdir(), 'areas-'));
const { clock, read, planForTwo } = serverInProcess({ startsAt: '2027-01-11T00:00Z', dataFolder });

beforeAll(() => {
  const place = {
    name: 'Adelaide',
    zoneName: 'Australia/Adelaide',
    countryCode: 'AU',
    currency: 'AUD',
  };
  const facts = { ...place, dataDate: null, credit: 'Made up', creditUrl: null };
  return writeArea({ facts, venues, names: [] }, { outFolder: dataFolder });
});
afterAll(() => rmSync(dataFolder, { recursive: true }));

const planFor = (scheduledFor, activityTypes = ['bar', 'nightlife', 'restaurant']) =>
  planForTwo({ center, activityTypes, scheduledFor });

async function matchFor(scheduledFor, placeId = BAR) {
  const group = await planFor(scheduledFor);
  await allLike(group.members, group.plan, placeId);
  return { ...group, plan: await read(`plans/${group.plan.id}`) };
}

async function update({ plan, maya }, changes) {
  await maya.call('updatePlan', { planId: plan.id, ...changes });
  return read(`plans/${plan.id}`);
}

const preview = ({ plan, maya }, scheduledFor) =>
  maya.call('previewNewTime', { planId: plan.id, scheduledFor });

describe('choosing a time', () => {
  test.each([
    ['is the wall clock where the plan is', FRIDAY_NIGHT, '2027-01-15T09:00Z'],
    ['that the clocks repeat means the first', '2027-04-04T02:30', '2027-04-03T16:00Z'],
    ['that the clocks skip moves forward', '2027-10-03T02:30', '2027-10-02T17:00Z'],
  ])('a time %s', async (_rule, wallTime, instant) => {
    expect((await planFor(wallTime)).plan.scheduledAt).toBe(Date.parse(instant));
  });

  test('places known to be closed are left out, and those with unknown hours stay', async () => {
    expect((await planFor(FRIDAY_NIGHT)).plan.placeIds).toEqual([BAR, ROOFTOP, DINER]);
  });

  test("Friday's bar is in the deck at 1 AM on Saturday", async () => {
    expect((await planFor('2027-01-16T01:00')).plan.placeIds).toContain(BAR);
  });

  test('the deck for a skipped time suits the time it moved to', async () => {
    expect((await planFor('2027-09-26T02:30')).plan.placeIds).toContain(CLUB);
    expect((await planFor('2027-10-03T02:30')).plan.placeIds).not.toContain(CLUB);
  });

  test('when the time is why nothing is left, the refusal says so', async () => {
    expect(await refusalOf(planFor(MONDAY_NOON, ['bar']))).toBe('all-closed');
  });
});

describe.each([
  // Still ahead by UTC's clock, but not by Adelaide's.
  ['2027-01-11T10:00', 'time-passed'],
  ['2028-01-12T10:00', 'time-too-far'],
])('%s is refused as %s', (scheduledFor, reason) => {
  test('for a new plan', async () => {
    expect(await refusalOf(planFor(scheduledFor))).toBe(reason);
  });

  test('for a move', async () => {
    expect(await refusalOf(update(await planFor(null), { scheduledFor }))).toBe(reason);
  });
});

describe('changing an open plan', () => {
  test('a time can be added', async () => {
    const plan = await update(await planFor(null), { scheduledFor: FRIDAY_NIGHT });
    expect(plan.scheduledAt).toBe(FRIDAY_NIGHT_UTC);
  });

  test('the time can be cleared', async () => {
    expect(
      (await update(await planFor(FRIDAY_NIGHT), { scheduledFor: null })).scheduledAt,
    ).toBeNull();
  });

  test('likes from before a move still count', async () => {
    const group = await planFor(FRIDAY_NIGHT);
    await allLike([group.maya], group.plan, BAR);
    await update(group, { scheduledFor: MONDAY_NOON });
    await allLike([group.theo], group.plan, BAR);
    expect((await read(`plans/${group.plan.id}`)).matchedPlaceId).toBe(BAR);
  });

  test('the cards stay, with their hours for the new week', async () => {
    const plan = await update(await planFor(FRIDAY_NIGHT), { scheduledFor: WINTER_FRIDAY });
    const { places } = await read(`planPlaces/${plan.id}`);
    expect(places).toMatchObject([{ id: BAR }, { id: ROOFTOP, hours: [] }, { id: DINER }]);
  });

  test('a preview counts the cards that would be closed', async () => {
    expect(await preview(await planFor(FRIDAY_NIGHT), MONDAY_NOON)).toEqual({ closed: 2 });
  });

  test('a plan left for years still moves to the right instant', async () => {
    const group = await planFor(null);
    clock.now = Date.parse('2030-06-01T00:00Z');
    const plan = await update(group, { scheduledFor: '2030-06-07T19:30' });
    expect(plan.scheduledAt).toBe(Date.parse('2030-06-07T10:00Z'));
  });

  test.each([{}, { scheduledFor: FRIDAY_NIGHT }])(
    'a passed date does not block a title edit sent with %j',
    async (time) => {
      const group = await planFor(FRIDAY_NIGHT);
      clock.now = FRIDAY_NIGHT_UTC + DAY;
      expect(await update(group, { title: 'Some day', ...time })).toMatchObject({
        title: 'Some day',
        scheduledAt: FRIDAY_NIGHT_UTC,
      });
    },
  );
});

describe('a match', () => {
  test('is listed until its time', async () => {
    expect((await matchFor(FRIDAY_NIGHT)).plan.listedUntil).toBe(FRIDAY_NIGHT_UTC);
  });

  test('with no time is listed for a day', async () => {
    expect((await matchFor(null)).plan.listedUntil).toBe(clock.now + DAY);
  });

  test('that is given a time is listed until then', async () => {
    const plan = await update(await matchFor(null), { scheduledFor: FRIDAY_NIGHT });
    expect(plan.listedUntil).toBe(FRIDAY_NIGHT_UTC);
  });

  test("that moves has its place's hours for the new week", async () => {
    const plan = await update(await matchFor(FRIDAY_NIGHT, ROOFTOP), {
      scheduledFor: WINTER_FRIDAY,
    });
    expect(plan.matchedPlace).toMatchObject({ id: ROOFTOP, hours: [] });
  });

  test('counts only its own place in a preview', async () => {
    expect(await preview(await matchFor(FRIDAY_NIGHT), MONDAY_NOON)).toEqual({ closed: 1 });
  });

  test('cannot be moved once its time has passed', async () => {
    const group = await matchFor(FRIDAY_NIGHT);
    clock.now = FRIDAY_NIGHT_UTC;
    expect(await refusalOf(update(group, { scheduledFor: MONDAY_NOON }))).toBe('plan-ended');
  });

  test('cannot be renamed', async () => {
    expect(await refusalOf(update(await matchFor(null), { title: 'Other' }))).toBe('plan-ended');
  });
});

describe('a new round', () => {
  async function roundAfter({ plan, maya }) {
    const { planId } = await maya.call('startNewRound', { planId: plan.id });
    return read(`plans/${planId}`);
  }

  test('keeps a time that is still ahead', async () => {
    const group = await matchFor(MONDAY_NOON, DINER);
    await update(group, { scheduledFor: FRIDAY_NIGHT });
    expect(await roundAfter(group)).toMatchObject({
      scheduledAt: FRIDAY_NIGHT_UTC,
      placeIds: [BAR, ROOFTOP],
    });
  });

  test('drops a time that has passed', async () => {
    const group = await matchFor(FRIDAY_NIGHT);
    clock.now = FRIDAY_NIGHT_UTC + DAY;
    expect(await roundAfter(group)).toMatchObject({ scheduledAt: null, placeIds: [CLUB] });
  });
});
