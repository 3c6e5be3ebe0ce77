import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';

import { eventually } from '../support/eventually';
import { newPerson } from '../support/people';
import { newPlan } from '../support/plans';
import { allText, openTab, see, tap } from './support/hands';
import { openApp } from './support/phone';
import { matchedPlan } from './support/town';

/** Gives their titles, newest first. */
async function openPastWithClosedPlans(count) {
  const maya = await newPerson('Maya');
  const titles = Array.from({ length: count }, (_, index) => `Outing ${index + 1}`);
  for (const title of titles)
    await maya.call('closePlan', { planId: (await newPlan(maya, { title })).id });
  await openApp(maya, { link: '/past' });
  await see(titles.at(-1));
  return titles.reverse();
}

test('Past lists the newest first', async () => {
  const titles = await openPastWithClosedPlans(3);

  expect(allText().filter((text) => text.startsWith('Outing'))).toEqual(titles);
});

test('reaching the end of Past loads the older plans', async () => {
  const titles = await openPastWithClosedPlans(22);
  const list = () => screen.UNSAFE_getAllByType(FlashList).at(-1).props;

  act(() => list().onEndReached?.());

  await eventually(() => expect(list().data.map(({ title }) => title)).toEqual(titles));
});

test("a past match keeps the match's actions", async () => {
  await openApp((await matchedPlan()).theo);
  await tap('Close');
  await openTab('Past');

  await tap('Friday dinner');

  await see('Directions');
  expect(allText()).toEqual(expect.arrayContaining(['Osteria Marea', 'Share', 'Add to calendar']));
});
