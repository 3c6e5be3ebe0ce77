import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Callout } from '@/components/callout';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { Panel } from '@/components/panel';
import { TopBar } from '@/components/top-bar';
import { useServices } from '@/device/services';

const topics = {
  'Your account':
    'Signing in gives us your name, email address and picture from Google. Others see only the display name you choose, and your picture if you leave it on.',
  'Your swipes':
    "We store each yes and pass to find the match. The people in a plan see how many cards you've swiped, and the place that everyone liked. In a small group, they may guess a pass from the lack of a match.",
  'Your location':
    "Distances are worked out on your phone. When you start a plan, your position goes to our server to find what's nearby. We keep it only if you make it the plan's centre, which everyone in that plan can see.",
  'Your plans and friends':
    "We store your plans, invites, friends, blocked people, Wishlist and notification choices, and short-lived counts that stop abuse. Anyone with an open plan's code can see its title, area, time and members.",
  'On this phone':
    'A copy of your plans, decks, swipes, friends and Wishlist lets the app work offline. Signing out removes it. We add an event to your calendar when you ask, and never read your events.',
  'Who else gets it':
    "Your data is kept with Google's Firebase, which runs our server. There are no ads and no trackers.",
  'Deleting it':
    'Leaving a plan deletes your swipes in it. Delete account, in Settings, removes everything we hold about you. Plans that you shared carry on for the others.',
};

export function PrivacyScreen(): ReactNode {
  const { contactEmail } = useServices();
  return (
    <Page header={<TopBar title="Privacy" />}>
      <Callout mood="good" icon="lock" title="Your swipes are never shown to anyone." />
      {Object.entries(topics).map(([title, text]) => (
        <Panel key={title}>
          <Column gap="xs">
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
            <AppText color="secondary">{text}</AppText>
          </Column>
        </Panel>
      ))}
      <AppText variant="detail" color="secondary" centered selectable>
        Questions or reports: {contactEmail}
      </AppText>
    </Page>
  );
}
