// What Maya sees of friends and larger plans. Jun and Priya act through the functions.
import { readOnce } from '@/api/deadline';
import { profileFeed } from '@/api/profile';

import { TOWN_CENTER } from '../demo-town/port-alder';
import type { Client } from '../emulators/client';
import { join, newPlan, swipe } from '../emulators/planning';
import { passUntil } from './first-plan';
import type { Phone } from '../browser/phone';

type Cast = { maya: Client; jun: Client; priya: Client };

const inTown = { center: TOWN_CENTER, locationLabel: 'Old Harbour' };

export async function makeFriends(phone: Phone, { maya, jun, priya }: Cast): Promise<void> {
  const code = (await readOnce(profileFeed(maya)))?.inviteCode ?? '';
  await jun.call('addFriend', { code });
  await priya.call('addFriend', { code });
  await phone.tap(/Friends/, 'tab');
  await phone.tap('Accept Jun');
  await phone.shoot('friends', 'Your friends');
  await phone.tap('Options for Jun');
  await phone.shoot('friend-options', 'Remove friend');
  await phone.tap('Dismiss');
  await phone.tap('Accept Priya');
  await phone.tap(/Plans/, 'tab');
}

export async function finishWithoutMatch(phone: Phone, { maya, jun, priya }: Cast): Promise<void> {
  const plan = await newPlan(maya, {
    ...inTown,
    title: 'Something sweet',
    activityTypes: ['dessert'],
  });
  await join(plan, jun);
  await swipe(jun, plan, 'pass', ...plan.placeIds);
  await phone.tap(/Something sweet/);
  await phone.tap('Invite friends');
  await phone.tap('Invite Priya');
  await phone.shoot('invite-friends', 'Invited');
  await phone.tap('Back');
  await join(plan, priya);
  await swipe(priya, plan, 'pass', ...plan.placeIds.slice(0, 2));
  await phone.see('3 members');
  await phone.tap('Wait for more people');
  await phone.shoot('lobby', '3 of 4 are in');
  await phone.tap('Wait for fewer people');

  await phone.tap('Plan options');
  await phone.shoot('lobby-options', 'Delete plan');
  await phone.tap('Delete plan');
  await phone.shoot('lobby-confirm', "can't be undone");
  await phone.tap('Cancel');
  await phone.tap('Plan options');
  await phone.tap('Edit title and time');
  await phone.tap('Tomorrow', 'radio');
  await phone.shoot('edit-plan', 'closed then');
  await phone.tap('Save');

  await phone.tap('Start swiping');
  for (let left = plan.placeIds.length; left > 0; left -= 1) await phone.tap('Pass');
  await phone.shoot('deck-finished', 'Go on without them');
  await swipe(priya, plan, 'pass', ...plan.placeIds.slice(2));
  await phone.shoot('deck-no-match', 'No match this time');
  await phone.tap('Look again at my passes');
  await phone.shoot('deck-second-look', 'Second look');
  await phone.tap('Back');
  await maya.call('closePlan', { planId: plan.id });
  await phone.shoot('plan-closed', 'This plan was closed');
  await phone.tap('Back');
}

export async function browseAndSave(phone: Phone, { maya, jun, priya }: Cast): Promise<void> {
  const real = await newPlan(jun, { title: 'Lunch in Montevideo' });
  await join(real, maya);
  await phone.tap(/Lunch in Montevideo/);
  await phone.tap('Start swiping');
  await phone.shoot('deck-real-venue', '0/60');
  await jun.call('removeMember', { planId: real.id, userId: maya.userId });
  await phone.shoot('plan-removed', 'You were removed');
  await phone.tap('Back to Plans');

  await newPlan(maya, {
    ...inTown,
    title: 'Slow Saturday',
    activityTypes: ['restaurant', 'outdoor'],
  });
  await phone.tap(/Slow Saturday/);
  await phone.tap('Start swiping');
  await passUntil(phone, 'Mrs. Abernathy');
  await phone.shoot('deck-long-name', 'Mrs. Abernathy');
  for (let saved = 0; saved < 4; saved += 1) {
    await phone.tap('Save to Wishlist');
    await phone.tap('Pass');
  }
  await phone.tap('Undo');
  await phone.shoot('deck-saved', 'Saved to your Wishlist');
  await phone.page.getByText('Saved to your Wishlist').waitFor({ state: 'hidden' });
  await phone.tap('Back');
  await phone.tap('Back');

  const outdoors = await newPlan(priya, {
    ...inTown,
    title: 'Sunday outdoors',
    activityTypes: ['outdoor'],
  });
  await priya.call('inviteFriends', { planId: outdoors.id, userIds: [maya.userId] });
  await phone.shoot('plans', 'Priya invited you');
}

export async function lookAround(phone: Phone): Promise<void> {
  await phone.tap(/Wishlist/, 'tab');
  await phone.shoot('wishlist', 'Mrs. Abernathy');
  await phone.tap(/Past/, 'tab');
  await phone.shoot('past', 'Closed without a match');
  await phone.tap(/Plans/, 'tab');

  await phone.tap('Settings');
  await phone.shoot('settings', 'Notify me');
  await phone.tap(/^Maya/);
  await phone.shoot('settings-profile', 'Display name');
  await phone.tap('Back');
  await phone.tap('Privacy');
  await phone.shoot('privacy', 'never shown to anyone');
  await phone.tap('Back');
  await phone.tap('Data credits');
  await phone.shoot('credits', 'Montevideo');
  await phone.tap('Back');
  await phone.tap('Delete account');
  await phone.shoot('delete-account', 'Delete your account?');
  await phone.tap('Cancel');
  await phone.tap('Back');

  await phone.page.evaluate("dispatchEvent(new Event('offline'))");
  await phone.shoot('plans-offline', "You're offline");
  await phone.tap('Join with code');
  await phone.shoot('join-offline', "You're offline");
  await phone.tap('Back');
  await phone.tap('New plan');
  await phone.shoot('create-offline', "You're offline");
}
