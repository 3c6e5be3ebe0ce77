import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/api/account';
import { removeBlock } from '@/api/friends';
import { useAction } from '@/api/use-call';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { RowsPanel } from '@/components/panel';
import { showError } from '@/components/toast';
import { space } from '@/theme/measures';
import type { Person } from '@domain/profile';

import { PersonOptions } from './person-options';
import type { Tie } from './use-circle';

type Props = { person: Person };

export function PersonPanel({ person, tie }: Props & { tie: Tie }): ReactNode {
  const actions: Record<Tie, ReactNode> = {
    incoming: <PersonOptions person={person} isFriend={false} />,
    friend: <PersonOptions person={person} isFriend />,
    sent: <WithdrawButton person={person} />,
    blocked: <UnblockButton person={person} />,
  };
  return (
    <RowsPanel>
      <Column>
        <ListRow
          leading={<Avatar person={person} />}
          title={person.displayName}
          trailing={actions[tie]}
        />
        {tie === 'incoming' && <Answers person={person} />}
      </Column>
    </RowsPanel>
  );
}

function Answers({ person: { userId, displayName } }: Props): ReactNode {
  const answer = useAction('answerFriendRequest', { onError: showError });
  return (
    <Row style={styles.answers}>
      {[false, true].map((accept) => {
        const label = accept ? 'Accept' : 'Decline';
        return (
          <Button
            key={label}
            small
            grow
            kind={accept ? 'filled' : 'quiet'}
            label={label}
            spokenLabel={`${label} ${displayName}`}
            busy={answer.isPending && answer.variables.accept === accept}
            disabled={answer.isPending}
            onPress={() => answer.mutate({ userId, accept })}
          />
        );
      })}
    </Row>
  );
}

function WithdrawButton({ person: { userId, displayName } }: Props): ReactNode {
  const withdraw = useAction('removeFriend', { onError: showError });
  return (
    <Button
      small
      kind="quiet"
      label="Withdraw"
      spokenLabel={`Withdraw request to ${displayName}`}
      busy={withdraw.isPending}
      onPress={() => withdraw.mutate({ userId })}
    />
  );
}

function UnblockButton({ person: { userId, displayName } }: Props): ReactNode {
  const account = useAccount();
  return (
    <Button
      small
      kind="quiet"
      label="Unblock"
      spokenLabel={`Unblock ${displayName}`}
      onPress={() => void removeBlock(account, userId).catch(showError)}
    />
  );
}

const styles = StyleSheet.create({ answers: { paddingBottom: space.lg } });
