import { act } from '@testing-library/react-native';

import { catchUp } from '@/notifications/deliver';
import { HOUR } from '@domain/durations';

import { recordingGateway } from '../../dev/stand-ins/push-gateway';
import { eventually } from '../support/eventually';
import { invitedFriend } from '../support/friends';
import { newPerson } from '../support/people';
import { allLike } from '../support/plans';
import { noticesOf } from '../support/reading';
import { see, switchOff, tap } from './support/hands';
import { confirmPlanOption, enterCode, signOut } from './support/journeys';
import { newPhone, openApp } from './support/phone';
import { fridayAt, instantInTown, matchedPlan, OSTERIA, townPlan } from './support/town';

const allowed = () => ({ push: recordingGateway('granted') });

const expectShown = (phone, messages) =>
  eventually(() => expect(phone.push.record.shown).toMatchObject(messages));

const expectRemindersAt = (phone, instants) =>
  eventually(() => expect(phone.push.record.reminders.map(({ at }) => at)).toEqual(instants));

const twoHoursBefore = (clock) => instantInTown(fridayAt(clock)) - 2 * HOUR;

async function theoWithReminder() {
  const group = await matchedPlan({ scheduledFor: fridayAt('19:30') });
  const phone = await openApp(group.theo, allowed());
  await expectRemindersAt(phone, [twoHoursBefore('19:30')]);
  return { ...group, phone };
}

/** A phone whose app is closed, with a notice waiting on the server. */
async function closedPhoneOf(person) {
  await eventually(async () => expect(await noticesOf(person)).not.toEqual([]));
  return newPhone(person.login, allowed());
}

test('acceptance 5, match: a phone in the background gets a notification', async () => {
  const { plan, theo, members } = await townPlan(2);
  const phone = await openApp(theo, allowed());
  await see('Friday dinner');
  phone.goToBackground();

  await allLike(members, plan, OSTERIA);

  await expectShown(phone, [
    { title: "It's a match", body: 'Everyone in Friday dinner said yes to Osteria Marea.' },
  ]);
});

test('a match made in the background is revealed on return', async () => {
  const { plan, theo, members } = await townPlan(2);
  const phone = await openApp(theo, allowed());
  await see('Friday dinner');
  phone.goToBackground();
  await allLike(members, plan);
  await expectShown(phone, [{}]);
  expect(phone.path()).toBe('/');

  phone.comeToFront();

  await see("It's a match");
});

test('the background check shows a waiting notice once', async () => {
  const { theo } = await matchedPlan();
  const phone = await closedPhoneOf(theo);

  await catchUp(theo.backend, phone);
  await catchUp(theo.backend, phone);

  expect(phone.push.record.shown).toMatchObject([{ title: "It's a match" }]);
});

test('tapping an invite opens its preview from a cold start', async () => {
  const { noor } = await invitedFriend();
  const phone = await closedPhoneOf(noor);
  await catchUp(noor.backend, phone);

  phone.push.tap(phone.push.record.shown.find(({ body }) => body === 'Maya invited you.'));
  await phone.launch({ signedIn: true });

  await see('Organized by Maya');
});

test('tapping the news of a moved date opens the plan', async () => {
  const { plan, maya, theo } = await townPlan(2);
  const phone = await openApp(theo, allowed());
  await maya.call('updatePlan', { planId: plan.id, scheduledFor: fridayAt('20:00') });
  await expectShown(phone, [
    { body: expect.stringMatching(/^The time is now Fri, \w+ \d+ at 8:00 PM\.$/) },
  ]);

  act(() => phone.push.tap(phone.push.record.shown[0]));

  await see('Start swiping');
});

test('permission is asked after joining a plan, and not before', async () => {
  const { plan } = await townPlan(1);
  const phone = await openApp(await newPerson('Theo'));
  await enterCode(plan.code);
  await see('Organized by Maya');
  expect(phone.push.record.permission).toBe('unasked');

  await tap('Join');

  await eventually(() => expect(phone.push.record.permission).toBe('granted'));
});

describe('the reminder two hours before a match', () => {
  test('follows a moved date', async () => {
    const { phone, plan, maya } = await theoWithReminder();

    await maya.call('updatePlan', { planId: plan.id, scheduledFor: fridayAt('21:00') });

    await expectRemindersAt(phone, [twoHoursBefore('21:00')]);
  });

  test('is cancelled by leaving', async () => {
    const { phone } = await theoWithReminder();
    await tap('View plan');

    await confirmPlanOption('Leave plan');

    await expectRemindersAt(phone, []);
  });

  test('is cancelled by the background check when the plan was deleted', async () => {
    const { phone, plan, maya, theo } = await theoWithReminder();
    await phone.quit();
    await maya.call('deletePlan', { planId: plan.id });

    await catchUp(theo.backend, phone);

    expect(phone.push.record.reminders).toEqual([]);
  });

  test('is cancelled by its toggle', async () => {
    const { phone } = await theoWithReminder();
    await tap('Close');
    await tap('Settings');

    await switchOff('Reminders');

    await expectRemindersAt(phone, []);
  });

  test('is cancelled by signing out', async () => {
    const { phone } = await theoWithReminder();
    await tap('Close');

    await signOut();

    await expectRemindersAt(phone, []);
  });
});

test('a match that could not load from its notification is still revealed later', async () => {
  const { plan, maya, theo } = await townPlan(2);
  await allLike([theo], plan);
  const phone = await openApp(theo, allowed());
  await see('Friday dinner');
  await phone.goOffline();
  await allLike([maya], plan);
  act(() => phone.push.tap({ opens: { screen: 'match', planId: plan.id } }));
  await see('No connection');
  await tap('Back');

  phone.goOnline();

  await see("It's a match");
});
