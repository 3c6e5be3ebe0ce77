import { setStringAsync } from 'expo-clipboard';

import { newLogin, newPerson } from '../support/people';
import { join, readPlan } from '../support/plans';
import { see, tap, type } from './support/hands';
import { enterCode } from './support/journeys';
import { newPhone, openApp, openDeck, openLobby } from './support/phone';
import { townPlan } from './support/town';

jest.mock('expo-clipboard');

test('acceptance 3, joining a plan: a code in lower case adds the person', async () => {
  const { plan, maya } = await townPlan(1);
  const theo = await newPerson('Theo');
  await openApp(theo);

  await enterCode(plan.code.toLowerCase());
  await tap('Join');

  await see('Theo (you)');
  expect((await readPlan(maya, plan)).memberIds).toEqual([maya.userId, theo.userId]);
});

test("acceptance 3, joining a plan: the organizer's open lobby shows 2 members", async () => {
  const { plan, maya } = await townPlan(1);
  await openLobby(maya, plan);
  await see('1 member');

  await join(plan, await newPerson('Theo'));

  await see('2 members');
});

test('a code with spaces and a hyphen finds the plan', async () => {
  const { plan } = await townPlan(1);
  await openApp(await newPerson('Theo'));

  await enterCode(` ${plan.code.slice(0, 3)} - ${plan.code.slice(3)} `);

  await see('Organized by Maya');
});

test('the whole shared message, pasted, finds the plan', async () => {
  const { plan, maya } = await townPlan(1, { title: 'DINNER at 7' });
  const mayasPhone = await openLobby(maya, plan);
  await tap('Share');
  const [message] = mayasPhone.share.mock.lastCall;
  await openApp(await newPerson('Theo'));

  await enterCode(message);

  await see('Organized by Maya');
});

test('Copy puts the code on the clipboard', async () => {
  const { plan, maya } = await townPlan(1);
  await openLobby(maya, plan);

  await tap('Copy');

  expect(setStringAsync).toHaveBeenCalledWith(plan.code);
});

test('an unknown code shows "Code not found."', async () => {
  await openApp(await newPerson('Theo'));

  await enterCode('000000');

  await see('Code not found.');
});

test('acceptance 7, bad code: a closed plan has ended, and nothing is joined', async () => {
  const { plan, maya } = await townPlan(1);
  await maya.call('closePlan', { planId: plan.id });
  await openApp(await newPerson('Theo'));

  await enterCode(plan.code);

  await see('This plan has ended.');
  expect((await readPlan(maya, plan)).memberIds).toEqual([maya.userId]);
});

test('a thirteenth person is told that the plan is full', async () => {
  const { plan } = await townPlan(12);
  await openApp(await newPerson('Noor'));

  await enterCode(plan.code);

  await see('This plan is full. A plan holds up to 12 people.');
});

test('offline, Join shows the banner and keeps the code', async () => {
  const phone = await openApp(await newPerson('Theo'));
  await tap('Join with code');
  await type('Plan code', 'K7RM4X');

  await phone.goOffline();
  await tap('Find plan');

  await see("You're offline");
  expect(await see('Plan code')).toHaveDisplayValue('K7RM4X');
});

test('a link opens the preview after sign-in and profile setup', async () => {
  const { plan } = await townPlan(1);
  await newPhone(newLogin('Noor')).launch({ link: `yeswhere://join/${plan.code}` });

  await tap('Continue with Google');
  await tap('Continue');

  await see('Organized by Maya');
});

test('a link opens the preview from inside another plan', async () => {
  const { plan: other } = await townPlan(1, { title: 'Sunday outdoors' });
  const { plan, theo } = await townPlan(2);
  const phone = await openDeck(theo, plan);
  await see('Like');

  await phone.followLink(`yeswhere://join/${other.code}`);
  await tap('Join');

  await see('Start swiping');
  expect(phone.path()).toBe(`/plans/${other.id}`);
});

test('a link to no screen leads back to Plans', async () => {
  await openApp(await newPerson('Theo'), { link: '/nowhere' });

  await tap('Back to Plans');

  await see('Join with code');
});
