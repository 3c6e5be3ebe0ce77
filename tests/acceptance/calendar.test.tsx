import { Linking } from 'react-native';

import { HOUR } from '@domain/durations';

import { see, tap } from './support/hands';
import { openApp } from './support/phone';
import { clockIn, fridayAt, instantInTown, matchedPlan, TOWN_ZONE } from './support/town';

const answering = (outcome) => ({ calendar: { add: async () => outcome } });

async function matchOnFriday(services) {
  const group = await matchedPlan({ scheduledFor: fridayAt('19:30') });
  return { ...group, phone: await openApp(group.maya, services) };
}

test("acceptance 11, calendar: the event has the place's name and the plan's time", async () => {
  const { phone } = await matchOnFriday({ clock: clockIn('Asia/Tokyo') });

  await tap('Add to calendar');

  await see('Added to your calendar.');
  const start = instantInTown(fridayAt('19:30'));
  expect(phone.calendar.add.mock.lastCall[0]).toMatchObject({
    title: 'Osteria Marea',
    location: '18 Netmakers Lane, Port Alder',
    startDate: new Date(start),
    endDate: new Date(start + 2 * HOUR),
    timeZone: TOWN_ZONE,
  });
});

test('a second tap, even after a restart, adds no second event', async () => {
  const { phone, plan } = await matchOnFriday();
  await tap('Add to calendar');
  await see('In your calendar');
  await phone.launch({ link: `/plans/${plan.id}` });

  await tap('In your calendar');

  await see("It's already in your calendar.");
  expect(phone.calendar.add).toHaveBeenCalledTimes(1);
});

test('a moved date offers to add the new time', async () => {
  const { phone, plan, maya } = await matchOnFriday();
  await tap('Add to calendar');
  await see('In your calendar');

  await maya.call('updatePlan', { planId: plan.id, scheduledFor: fridayAt('21:00') });
  await tap('Add the new time');

  await see('In your calendar');
  expect(phone.calendar.add.mock.lastCall[0].startDate.getTime()).toBe(
    instantInTown(fridayAt('21:00')),
  );
});

test('a denied permission shows a toast that leads to Settings', async () => {
  await matchOnFriday(answering('denied'));

  await tap('Add to calendar');
  await see('Allow calendar access in Settings to add this.');
  await tap('Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a phone without a writable calendar says so', async () => {
  await matchOnFriday(answering('no-calendar'));

  await tap('Add to calendar');

  await see(/This phone has no calendar to add to/);
});
