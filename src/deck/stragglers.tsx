import { useState, type ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { useAction } from '@/api/use-call';
import { Button } from '@/components/button';
import { ConfirmationSheet, type Confirmation } from '@/components/confirmation';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { RowsPanel, Section } from '@/components/panel';
import { showError, showToast } from '@/components/toast';
import { counted, listed } from '@/components/wording';
import { MemberProgress } from '@/plans/member-progress';
import { useIsOrganizer, useRoster } from '@/plans/plan-data';
import type { PlanProps } from '@/plans/with-plan';
import { limits } from '@domain/limits';
import type { Member } from '@domain/plan';

function goingOnWords(swiping: Member[]): string {
  const outcome = 'If the rest of you like the same place, it becomes the match.';
  if (swiping.length === 0) return `The plan stops waiting for more people to join. ${outcome}`;
  const names = listed(swiping.map((member) => member.displayName));
  return `${names} will be removed, along with their swipes, and can't rejoin. ${outcome}`;
}

/** Who the plan is waiting for, and what can be done about it. */
export function Stragglers({ plan }: PlanProps): ReactNode {
  const { userId } = useAccount();
  const isOrganizer = useIsOrganizer(plan);
  const { data: members = [] } = useRoster(plan);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const remind = useAction('remindMembers', {
    onSuccess: () => showToast('Reminder sent.'),
    onError: showError,
  });
  const goOn = useAction('goOnWithout');

  const planId = plan.id;
  const swiping = members.filter((member) => member.userId !== userId && !member.finishedDeck);
  const absent = plan.waitFor - plan.memberIds.length;
  const enoughWouldRemain = members.length - swiping.length >= limits.members.min;
  if (swiping.length === 0 && absent <= 0) return null;

  function askToGoOn(): void {
    setConfirmation({
      question: 'Go on without them?',
      consequence: goingOnWords(swiping),
      verb: 'Go on',
      run: () => goOn.mutateAsync({ planId, userIds: swiping.map((member) => member.userId) }),
    });
  }

  return (
    <Section title={swiping.length > 0 ? 'Still swiping' : 'Still to come'}>
      <RowsPanel>
        {swiping.map((member) => (
          <MemberProgress
            key={member.userId}
            plan={plan}
            member={member}
            ownCount={plan.placeIds.length}
          />
        ))}
        {absent > 0 && (
          <ListRow
            icon="user-plus"
            title={`${counted(absent, 'person', 'people')} yet to join`}
            detail={`The plan code is ${plan.code}`}
          />
        )}
      </RowsPanel>
      <Row wrap>
        {swiping.length > 0 && (
          <Button
            grow
            kind="quiet"
            icon="bell"
            label="Remind"
            busy={remind.isPending}
            onPress={() => remind.mutate({ planId })}
          />
        )}
        {isOrganizer && enoughWouldRemain && (
          <Button grow kind="quiet" label="Go on without them" onPress={askToGoOn} />
        )}
      </Row>
      {confirmation && (
        <ConfirmationSheet confirmation={confirmation} onClose={() => setConfirmation(null)} />
      )}
    </Section>
  );
}
