import { DAY } from '@domain/durations';
import { noticeSchema } from '@domain/notices';
import { utcAsWallTime } from '@domain/wall-time';

import { editProfile } from '../support/people';
import { allLike, allPassEverything, planWith, readPlan } from '../support/plans';
import { noticesOf, readDeck, revealsOf } from '../support/reading';
import { refusalOf } from '../support/refusals';
import { firstSentTo, sentTo } from '../support/sends';

describe('a match', () => {
  async function announcedMatch() {
    const group = await planWith(2);
    const place = (await readDeck(group.maya, group.plan)).places[2];
    await allLike(group.members, group.plan, place.id);
    await firstSentTo(group.theo, 'match');
    return { ...group, place };
  }

  test('is sent to every member', async () => {
    const { plan, place, maya, theo } = await announcedMatch();
    const payload = {
      kind: 'match',
      planId: plan.id,
      planTitle: plan.title,
      placeName: place.name,
    };
    expect(await firstSentTo(maya, 'match')).toEqual(payload);
    expect(await firstSentTo(theo, 'match')).toEqual(payload);
  });

  test("waits as a notice for a member's phone", async () => {
    const { plan, theo } = await announcedMatch();
    const notices = noticeSchema.array().parse(await noticesOf(theo));
    expect(notices).toMatchObject([{ payload: { kind: 'match', planId: plan.id } }]);
  });

  test('leaves a member a reveal to see', async () => {
    const { plan, theo } = await announcedMatch();
    expect(await revealsOf(theo)).toEqual([{ planId: plan.id, seen: false }]);
  });

  test('puts the whole place on the plan', async () => {
    const { plan, place, theo } = await announcedMatch();
    expect((await readPlan(theo, plan)).matchedPlace).toEqual(place);
  });
});

describe('no match', () => {
  test('is sent to every member once all have finished', async () => {
    const { plan, members, maya, theo } = await planWith(2);
    await allPassEverything(members, plan);
    expect(await firstSentTo(maya, 'no-match')).toMatchObject({ planId: plan.id });
    expect(await firstSentTo(theo, 'no-match')).toMatchObject({ planId: plan.id });
  });

  test('is sent when the only one still swiping leaves', async () => {
    const { plan, maya, theo, jun } = await planWith(3);
    await allPassEverything([maya, theo], plan);
    await jun.call('leavePlan', { planId: plan.id });
    expect(await firstSentTo(maya, 'no-match')).toMatchObject({ planId: plan.id });
  });

  test('can still turn into a match on a second look', async () => {
    const { plan, members, maya } = await planWith(2);
    await allPassEverything(members, plan);
    await allLike(members, plan);
    expect((await readPlan(maya, plan)).status).toBe('matched');
  });
});

test('members are told when the date moves', async () => {
  const { plan, maya, theo } = await planWith(2);
  const scheduledFor = utcAsWallTime(Date.now() + 3 * DAY);
  await maya.call('updatePlan', { planId: plan.id, scheduledFor });
  expect(await firstSentTo(theo, 'date-moved')).toMatchObject({ planId: plan.id, scheduledFor });
});

describe('a reminder', () => {
  const remind = (member, plan) => member.call('remindMembers', { planId: plan.id });

  test('goes only to the others who are still swiping', async () => {
    const { plan, members, maya, theo } = await planWith(3);
    await allPassEverything([maya], plan);
    await remind(theo, plan);
    const received = await Promise.all(members.map((member) => sentTo(member, 'nudge')));
    expect(received).toMatchObject([[], [], [{ planId: plan.id, fromName: 'Theo' }]]);
  });

  test('cannot be repeated straight away, even by another member', async () => {
    const { plan, maya, theo } = await planWith(2);
    await remind(maya, plan);
    expect(await refusalOf(remind(theo, plan))).toBe('reminded-recently');
  });

  test.each([
    [{ pushEnabled: false }, 0],
    [{ 'notify.reminders': false }, 0],
    [{ 'notify.matches': false, 'notify.social': false }, 1],
  ])('to someone with %j is sent %i times', async (settings, times) => {
    const { plan, maya, theo } = await planWith(2);
    await editProfile(theo, settings);
    await remind(maya, plan);
    expect(await sentTo(theo, 'nudge')).toHaveLength(times);
  });
});
