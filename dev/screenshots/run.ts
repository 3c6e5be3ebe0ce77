// `npm run screenshots`: every screen and state of the preview, in both schemes and two sizes.
import { rm } from 'node:fs/promises';

import { SCREENSHOTS_FOLDER } from '../browser/phone';
import { withPreview } from '../browser/with-preview';
import { withGuests } from '../emulators/guests';
import { testLogins } from '../test-logins';
import { firstRun, joinPlan, makePlan, swipeToMatch } from './first-plan';
import { browseAndSave, finishWithoutMatch, lookAround, makeFriends } from './group-life';

void withPreview('development', async (newPhone) => {
  await rm(SCREENSHOTS_FOLDER, { recursive: true, force: true });
  const maya = await newPhone();
  const theo = await newPhone();
  await firstRun(maya);
  await joinPlan(theo, await makePlan(maya));
  await swipeToMatch(maya, theo);

  await withGuests(async (newGuest) => {
    const cast = {
      maya: await newGuest(testLogins.maya),
      jun: await newGuest({ ...testLogins.jun, name: 'Jun' }),
      priya: await newGuest({ ...testLogins.priya, name: 'Priya' }),
    };
    await makeFriends(maya, cast);
    await finishWithoutMatch(maya, cast);
    await browseAndSave(maya, cast);
  });
  await lookAround(maya);
});
