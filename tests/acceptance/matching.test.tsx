import { Linking } from 'react-native';

import { recordingGateway } from '../../dev/stand-ins/push-gateway';
import { eventually } from '../support/eventually';
import { allLike, readPlan, swipe } from '../support/plans';
import { revealsOf } from '../support/reading';
import { firstSentTo, sentTo } from '../support/sends';
import { allText, openTab, see, tap, type } from './support/hands';
import { openCard } from './support/journeys';
import { openApp, openLobby, wipeStorage } from './support/phone';
import { expectStored, fridayAt, matchedPlan, OSTERIA, tomorrowAt, townPlan } from './support/town';

const HEADLINE = "It's a match";

test('acceptance 5, match: the one who likes last sees it, and the plan is matched', async () => {
  const { plan, maya, theo } = await openCard(OSTERIA);
  await swipe(theo, plan, 'like', OSTERIA);

  await tap('Like');

  await see(HEADLINE);
  expect(await readPlan(maya, plan)).toMatchObject({ status: 'matched', matchedPlaceId: OSTERIA });
});

test('acceptance 5, match: the one who liked first sees it too', async () => {
  const { plan, theo } = await openCard(OSTERIA);
  await tap('Like');

  await swipe(theo, plan, 'like', OSTERIA);

  await see(HEADLINE);
  expect(allText()).toContain('Osteria Marea');
});

test('acceptance 5, match: the plan moves to Past', async () => {
  const { maya } = await matchedPlan();
  await openApp(maya);
  await tap('Close');

  await openTab('Past');

  await see('Friday dinner');
});

test('acceptance 6, simultaneous likes: two last likes record exactly one match', async () => {
  const { plan, maya, theo, jun, cards } = await townPlan(3);
  await swipe(jun, plan, 'like', cards[0].id);
  await openLobby(maya, plan);
  await tap('Start swiping');
  await see('Like');

  await Promise.all([tap('Like'), swipe(theo, plan, 'like', cards[0].id)]);

  await see('All three of you said yes');
  await firstSentTo(jun, 'match');
  expect(await sentTo(jun, 'match')).toMatchObject([{ placeName: cards[0].name }]);
});

test('two likes among three members make no match', async () => {
  const { plan, maya, theo, cards } = await townPlan(3);
  await swipe(theo, plan, 'like', cards[0].id);
  await openLobby(maya, plan);
  await tap('Start swiping');

  await tap('Like');

  await expectStored(maya, plan, [{ liked: true }]);
  expect((await readPlan(maya, plan)).status).toBe('open');
});

test('the reveal opens over any screen, with notifications denied', async () => {
  const { plan, maya, members } = await townPlan(2);
  await openApp(maya, { link: '/settings', push: recordingGateway('denied') });
  await see('Sign out');

  await allLike(members, plan);

  await see(HEADLINE);
});

test('a reveal that was seen does not return on another phone', async () => {
  const { maya } = await matchedPlan();
  const first = await openApp(maya);
  await see(HEADLINE);
  await eventually(async () => expect(await revealsOf(maya)).toMatchObject([{ seen: true }]));
  await first.quit();
  await wipeStorage();

  const second = await openApp(maya);

  await see('Maya and Theo');
  expect(second.path()).toBe('/');
});

test('two unseen matches are revealed one after the other', async () => {
  const { maya } = await matchedPlan();
  const other = await townPlan(1, { activityTypes: ['bar'] });
  await maya.call('joinPlan', { code: other.plan.code });
  await allLike([other.maya, maya], other.plan, 'demo-bar-faro');
  await eventually(async () => expect(await revealsOf(maya)).toHaveLength(2));
  const phone = await openApp(maya);
  await see(HEADLINE);
  const firstPath = phone.path();

  await tap('Close');

  await see(HEADLINE);
  expect(phone.path()).not.toBe(firstPath);
});

test('an upcoming match leads Plans, with a countdown', async () => {
  const { maya } = await matchedPlan({ scheduledFor: fridayAt('19:30') });
  const sooner = await townPlan(1, { title: 'Sooner', scheduledFor: tomorrowAt('19:30') });
  await maya.call('joinPlan', { code: sooner.plan.code });
  await openApp(maya);

  await tap('Close');

  await see(/7:30 PM · in \d+ days$/);
  expect(allText().filter((text) => ['Sooner', 'Osteria Marea'].includes(text))).toEqual([
    'Osteria Marea',
    'Sooner',
  ]);
});

test('Directions opens the maps app at the matched place', async () => {
  const { maya, cards } = await matchedPlan();
  const { lat, lng } = cards.find(({ id }) => id === OSTERIA);
  await openApp(maya);

  await tap('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`${lat},${lng}`));
});

test('Share gives the name, the address, the time and a maps link', async () => {
  const { maya } = await matchedPlan({ scheduledFor: fridayAt('19:30') });
  const phone = await openApp(maya);
  await see(HEADLINE);

  await tap('Share');

  expect(phone.share.mock.lastCall[0].split('\n')).toEqual([
    "We're going to Osteria Marea.",
    '18 Netmakers Lane',
    expect.stringMatching(/^Fri, \w+ \d+ at 7:30 PM \(Port Alder time\)$/),
    expect.stringMatching(/^https:\/\/www\.google\.com\/maps\/dir\/\?api=1&destination=44\.6/),
  ]);
});

test('View plan opens a view that cannot be edited', async () => {
  const { maya } = await matchedPlan();
  await openApp(maya);

  await tap('View plan');
  await tap('Plan options');

  await see('Leave plan');
  expect(allText()).not.toContain('Edit title and time');
});

test('a match over the privacy screen closes back to it', async () => {
  const { plan, maya, members } = await townPlan(2);
  const phone = await openApp(maya, { link: '/settings' });
  await tap('Privacy');
  await allLike(members, plan);

  await tap('Close');

  expect(phone.path()).toBe('/settings/privacy');
});

test("viewing one plan's match keeps another plan's unsaved title", async () => {
  const { plan: edited, maya } = await townPlan(1);
  const other = await townPlan(1);
  await maya.call('joinPlan', { code: other.plan.code });
  await openLobby(maya, edited);
  await tap('Plan options');
  await tap('Edit title and time');
  await type('Title', 'Half typed');
  await allLike([maya, other.maya], other.plan);

  await tap('View plan');
  await tap('Back');

  expect(await see('Title')).toHaveDisplayValue('Half typed');
});
