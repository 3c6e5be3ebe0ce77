import type { Plan } from '@domain/plan';

import { withGuests } from '../emulators/guests';
import type { TestLogin } from '../test-logins';
import { askToBeFriends, befriend } from './befriend';
import { seedFridayDinner, seedInvite, seedOpenPlan, seedPastMatch, type Cast } from './plans';

/** Fills the emulators through the app's own calls. Answers with a plan that anyone can join. */
export function seed(logins: Record<keyof Cast, TestLogin>): Promise<Plan> {
  return withGuests(async (newGuest) => {
    const cast: Cast = {
      maya: await newGuest({ ...logins.maya, name: 'Maya' }),
      theo: await newGuest({ ...logins.theo, name: 'Theo' }),
      jun: await newGuest({ ...logins.jun, name: 'Jun' }),
      priya: await newGuest({ ...logins.priya, name: 'Priya' }),
    };

    await befriend(cast.maya, cast.theo);
    await befriend(cast.maya, cast.priya);
    await befriend(cast.theo, cast.jun);
    await askToBeFriends(cast.jun, cast.maya);

    await seedPastMatch(cast);
    await seedFridayDinner(cast);
    await seedInvite(cast);
    return seedOpenPlan(cast);
  });
}
