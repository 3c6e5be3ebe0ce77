import { useState, type ReactNode } from 'react';

import { useAction } from '@/api/use-call';
import { ConfirmationSheet } from '@/components/confirmation';
import { RoundButton } from '@/components/round-button';
import type { Member } from '@domain/plan';

export function RemoveMemberButton({
  member: { planId, userId, displayName },
}: {
  member: Member;
}): ReactNode {
  const removeMember = useAction('removeMember');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton
        label={`Remove ${displayName}`}
        icon="x"
        color="secondary"
        ground="none"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmationSheet
          onClose={() => setAsking(false)}
          confirmation={{
            question: `Remove ${displayName}?`,
            consequence:
              "Their swipes go too, and they can't rejoin. If the rest of you already like the same place, it becomes the match.",
            verb: 'Remove',
            run: () => removeMember.mutateAsync({ planId, userId }),
          }}
        />
      )}
    </>
  );
}
