import type { ReactNode } from 'react';

import { useAction } from '@/api/use-call';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Remark } from '@/components/remark';
import { ListRow } from '@/components/list-row';
import { NotLoaded } from '@/components/not-loaded';
import { useShare } from '@/components/outside';
import { PageFrame } from '@/components/page';
import { PageList } from '@/components/page-list';
import { RowsPanel } from '@/components/panel';
import { Pill, type PillProps } from '@/components/pill';
import { showError } from '@/components/toast';
import { TopBar } from '@/components/top-bar';
import { useCircle } from '@/friends/use-circle';
import { limits } from '@domain/limits';
import type { Plan } from '@domain/plan';
import type { Person } from '@domain/profile';

import { useIsOrganizer } from '../plan-data';
import { invitationMessage } from '../plan-words';
import type { PlanProps } from '../with-plan';

export function InviteScreen({ plan }: PlanProps): ReactNode {
  const circle = useCircle();
  const share = useShare();
  const isOrganizer = useIsOrganizer(plan);

  return (
    <PageFrame
      header={
        <>
          <TopBar title="Invite friends" />
          <OfflineBanner detail="Inviting needs a connection." />
        </>
      }
      footer={
        <>
          {isOrganizer && plan.invitedIds.length > 0 && <WaitForInvited plan={plan} />}
          <Button
            kind="quiet"
            icon="share"
            label="Share the plan's code"
            onPress={() => share(invitationMessage(plan))}
          />
        </>
      }
    >
      <PageList
        data={circle.data?.friend ?? []}
        keyExtractor={(friend) => friend.userId}
        renderItem={({ item }) => <FriendToInvite key={item.userId} plan={plan} friend={item} />}
        ListEmptyComponent={
          circle.data ? (
            <EmptyState
              icon="users"
              title="No friends to invite yet"
              detail="Add friends on the Friends tab, or share this plan's code with anyone."
            />
          ) : (
            <NotLoaded what="your friends" {...circle} />
          )
        }
      />
    </PageFrame>
  );
}

function standingIn(plan: Plan, userId: string): PillProps | null {
  if (plan.memberIds.includes(userId)) return { mood: 'good', icon: 'check', label: 'Joined' };
  if (plan.removedIds.includes(userId)) return { mood: 'plain', label: 'Removed' };
  return plan.invitedIds.includes(userId) ? { mood: 'caution', label: 'Invited' } : null;
}

function FriendToInvite({ plan, friend }: PlanProps & { friend: Person }): ReactNode {
  const invite = useAction('inviteFriends', { onError: showError });
  const standing = standingIn(plan, friend.userId);
  const inviteButton = (
    <Button
      small
      label="Invite"
      spokenLabel={`Invite ${friend.displayName}`}
      busy={invite.isPending}
      onPress={() => invite.mutate({ planId: plan.id, userIds: [friend.userId] })}
    />
  );
  return (
    <RowsPanel>
      <ListRow
        leading={<Avatar person={friend} />}
        title={friend.displayName}
        trailing={standing ? <Pill {...standing} /> : inviteButton}
      />
    </RowsPanel>
  );
}

function WaitForInvited({ plan }: PlanProps): ReactNode {
  const setWaitFor = useAction('setWaitFor', { onError: showError });
  const everyone = Math.min(plan.memberIds.length + plan.invitedIds.length, limits.members.max);

  if (plan.waitFor >= everyone) {
    return (
      <Remark centered icon="users" text={`No match until ${plan.waitFor} people have joined.`} />
    );
  }
  return (
    <Button
      icon="users"
      label={`Wait for all ${everyone} before matching`}
      busy={setWaitFor.isPending}
      onPress={() => setWaitFor.mutate({ planId: plan.id, waitFor: everyone })}
    />
  );
}
