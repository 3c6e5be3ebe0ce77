import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { changeProfile, type ProfileChange } from '@/api/profile';
import { useProfile } from '@/auth/visitor';
import { RowsPanel } from '@/components/panel';
import { SwitchRow } from '@/components/switch-row';
import { showError } from '@/components/toast';
import { wantsToHear, type NotifyTopic } from '@domain/profile';

const topics: { topic: NotifyTopic; title: string; detail: string }[] = [
  { topic: 'matches', title: 'Matches', detail: 'A match, no match or a new time' },
  { topic: 'social', title: 'Invites and friends', detail: 'Plan invites and friend requests' },
  { topic: 'reminders', title: 'Reminders', detail: 'Two hours before, and nudges to swipe' },
];

export function NotificationToggles(): ReactNode {
  const account = useAccount();
  const profile = useProfile();
  const change = (next: ProfileChange): void => void changeProfile(account, next).catch(showError);

  return (
    <RowsPanel>
      <SwitchRow
        title="Notify me"
        on={profile.pushEnabled}
        onChange={(pushEnabled) => change({ pushEnabled })}
      />
      {topics.map(({ topic, ...words }) => (
        <SwitchRow
          key={topic}
          {...words}
          on={wantsToHear(profile, topic)}
          disabled={!profile.pushEnabled}
          onChange={(on) => change({ notify: { ...profile.notify, [topic]: on } })}
        />
      ))}
    </RowsPanel>
  );
}
