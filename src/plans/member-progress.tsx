import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/api/account';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { space } from '@/theme/measures';
import type { Member } from '@domain/plan';

import type { PlanProps } from './with-plan';

export function memberName({ userId, displayName, role }: Member, ownId: string): string {
  if (userId === ownId) return `${displayName} (you)`;
  return role === 'owner' ? `${displayName} (organizer)` : displayName;
}

type Props = PlanProps & {
  member: Member;
  /** This phone's own count, which can be ahead of the server's. */
  ownCount: number;
  children?: ReactNode;
};

/** A count of cards swiped, which is all that members ever see of each other's swipes. */
export function MemberProgress({ plan, member, ownCount, children }: Props): ReactNode {
  const { userId } = useAccount();
  const name = memberName(member, userId);
  const done = member.userId === userId ? ownCount : member.swipedCount;
  const total = plan.placeIds.length;

  return (
    <Row gap="md" style={styles.row}>
      <Avatar person={member} />
      <Column
        fill
        gap="xs"
        accessible
        role="group"
        aria-label={`${name}, ${done} of ${total} swiped`}
      >
        <Row>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="detail" color="secondary">
            {done === total ? 'Done' : `${done}/${total}`}
          </AppText>
        </Row>
        <ProgressBar done={done} total={total} />
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md }, name: { flex: 1 } });
