import { DAY } from '@domain/durations';

import { eventually } from '../support/eventually';
import { newPerson } from '../support/people';
import { readPlan } from '../support/plans';
import { plansOf } from '../support/reading';
import { pick, see, showing, tap, type } from './support/hands';
import { openCard, reachTimeStep } from './support/journeys';
import { openApp, openLobby } from './support/phone';
import {
  clockIn,
  fridayAt,
  instantInTown,
  matchedPlan,
  OSTERIA,
  tomorrowAt,
  TOWN_ZONE,
  townPlan,
} from './support/town';

const PASSED = 'That time has passed. Choose one in the future.';

const pickClock = (clock) => pick('Time', Date.parse(`2001-01-01T${clock}:00Z`));

async function atTimeStep(services, kind) {
  const maya = await newPerson('Maya');
  const phone = await openApp(maya, services);
  await reachTimeStep(kind);
  return { maya, phone };
}

async function lobbyDaysLater() {
  const group = await townPlan(2, { scheduledFor: tomorrowAt('19:30') });
  await openLobby(group.maya, group.plan, {
    clock: Object.assign(clockIn(TOWN_ZONE), { ahead: 3 * DAY }),
  });
  return group;
}

async function openEditor() {
  await tap('Plan options');
  await tap('Edit title and time');
}

test('phone, server and plan in three zones agree on the instant and on the time shown', async () => {
  const { maya } = await atTimeStep({ clock: clockIn('Asia/Kolkata') });

  await tap('Pick a date and time');
  await pick('Date', instantInTown(fridayAt('12:00')));
  await pickClock('20:15');
  await tap('Next');
  await tap('Create plan');

  await see('Start swiping');
  await see(/^Fri, \w+ \d+ · 8:15 PM$/);
  expect(await plansOf(maya)).toMatchObject([{ scheduledAt: instantInTown(fridayAt('20:15')) }]);
});

test('a phone in another zone is shown its own time too', async () => {
  await atTimeStep({ clock: clockIn('America/New_York') });

  await tap('Tomorrow');

  await see("Port Alder time. That's 10:30 PM for you.");
});

test('Any time clears the date in one tap', async () => {
  await atTimeStep();
  await tap('Tomorrow');

  await tap('Any time');
  await tap('Next');

  expect(await see('Title')).toHaveDisplayValue('New plan');
});

test('the title follows the date', async () => {
  await atTimeStep();

  await tap('Pick a date and time');
  await pick('Date', instantInTown(fridayAt('12:00')));
  await tap('Next');

  expect(await see('Title')).toHaveDisplayValue(/^Plan on Fri, \w+ \d+$/);
});

test('a typed title stays when the date changes', async () => {
  await atTimeStep();
  await tap('Next');
  await type('Title', 'Tacos');
  await tap('Back');

  await tap('Tomorrow');
  await tap('Next');

  expect(await see('Title')).toHaveDisplayValue('Tacos');
});

test('a time that passes while the form is open is refused on saving', async () => {
  const { maya, phone } = await atTimeStep();
  await tap('Tomorrow');
  await tap('Next');

  phone.clock.ahead = 3 * DAY;
  await tap('Create plan');

  await see(PASSED);
  expect(await plansOf(maya)).toEqual([]);
});

test('a time in the past does not get beyond its step', async () => {
  await atTimeStep();
  await tap('Tomorrow');
  await pick('Date', Date.now() - 2 * DAY);

  await tap('Next');

  await see(PASSED);
  await see('4 of 5');
});

test('the form says so when the time is why nothing is left', async () => {
  await atTimeStep({}, 'Shopping');
  await tap('Tomorrow');

  await pickClock('03:30');

  await see('Everything in range is closed then');
});

test('before saving a new time, the organizer learns how many cards would be closed', async () => {
  const { plan, maya } = await townPlan(2, { activityTypes: ['dessert'] });
  await openLobby(maya, plan);
  await openEditor();

  await tap('Tomorrow');
  await pickClock('03:30');

  await see('4 of 5 places would be closed then');
});

test('the organizer clears the date from the lobby', async () => {
  const { plan, maya } = await townPlan(2, { scheduledFor: fridayAt('19:30') });
  await openLobby(maya, plan);
  await openEditor();

  await tap('Any time');
  await tap('Save');

  await see('Start swiping');
  expect((await readPlan(maya, plan)).scheduledAt).toBeNull();
});

test('a card on screen says at once that it is closed at the new time', async () => {
  const { plan, maya } = await openCard(OSTERIA, { scheduledFor: fridayAt('19:30') });

  await maya.call('updatePlan', { planId: plan.id, scheduledFor: fridayAt('09:00') });

  await see('Closed Fri 9 AM');
});

test('a member who does not organize cannot edit the plan', async () => {
  const { plan, theo } = await townPlan(2);
  await openLobby(theo, plan);

  await tap('Plan options');

  await see('Leave plan');
  expect(showing('Edit title and time')).toEqual([]);
});

test('a date that has passed does not block a new title', async () => {
  const { plan, maya } = await lobbyDaysLater();
  await openEditor();

  await type('Title', 'Late dinner');
  await tap('Save');

  await see('Start swiping');
  expect(await readPlan(maya, plan)).toMatchObject({
    title: 'Late dinner',
    scheduledAt: plan.scheduledAt,
  });
});

test('an open plan whose time has passed offers its organizer a new one', async () => {
  const { plan, maya } = await lobbyDaysLater();
  await see("This plan's time has passed");

  await tap('Pick a new time');
  await tap('Tomorrow');
  await tap('Save');

  await eventually(async () =>
    expect((await readPlan(maya, plan)).scheduledAt).toBeGreaterThan(plan.scheduledAt),
  );
});

test('the organizer sets a time from the Match screen', async () => {
  await openApp((await matchedPlan()).maya);

  await tap('Set a time');
  await tap('Tomorrow');
  await tap('Save');

  await see('Tomorrow, 7:30 PM');
});

test('before moving a match, the organizer learns that the place would be closed', async () => {
  await openApp((await matchedPlan({ scheduledFor: fridayAt('19:30') })).maya);
  await tap('Change time');

  await pickClock('09:00');

  await see('Osteria Marea would be closed then');
});
