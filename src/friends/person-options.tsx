import { useState, type ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { addBlock } from '@/api/friends';
import { useAction } from '@/api/use-call';
import { OptionsSheet, type Option } from '@/components/options-sheet';
import { writeEmail } from '@/components/outside';
import { RoundButton } from '@/components/round-button';
import { useServices } from '@/device/services';
import type { Person } from '@domain/profile';

export function PersonOptions({
  person,
  isFriend,
}: {
  person: Person;
  isFriend: boolean;
}): ReactNode {
  const account = useAccount();
  const { clock, contactEmail } = useServices();
  const removeFriend = useAction('removeFriend');
  const [open, setOpen] = useState(false);
  const { userId, displayName } = person;

  const report: Option = {
    label: 'Report',
    icon: 'flag',
    onPress: () => writeEmail(contactEmail, `Report about ${displayName} (${userId})`),
  };
  const remove: Option = {
    label: 'Remove friend',
    icon: 'user-minus',
    confirmation: {
      question: `Remove ${displayName}?`,
      consequence: "You'll leave each other's Friends lists. The plans you share stay as they are.",
      verb: 'Remove friend',
      run: () => removeFriend.mutateAsync({ userId }),
    },
  };
  const block: Option = {
    label: 'Block',
    icon: 'slash',
    confirmation: {
      question: `Block ${displayName}?`,
      consequence:
        "You won't be friends, and they can't send you requests or invites. They aren't told.",
      verb: 'Block',
      run: () => addBlock(account, { userId, displayName, blockedAt: clock.now() }),
    },
  };

  return (
    <>
      <RoundButton
        label={`Options for ${displayName}`}
        icon="more-horizontal"
        color="secondary"
        ground="none"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionsSheet
          title={displayName}
          options={isFriend ? [report, remove, block] : [report, block]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
