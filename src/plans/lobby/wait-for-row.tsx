import type { ReactNode } from 'react';

import { useAction } from '@/api/use-call';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { RoundButton } from '@/components/round-button';
import { showError } from '@/components/toast';
import { limits } from '@domain/limits';

import { useIsOrganizer } from '../plan-data';
import type { PlanProps } from '../with-plan';

export function WaitForRow({ plan }: PlanProps): ReactNode {
  const isOrganizer = useIsOrganizer(plan);
  const setWaitFor = useAction('setWaitFor', { onError: showError });
  const joined = plan.memberIds.length;
  const fewest = Math.max(limits.members.min, joined);
  const waitFor = Math.max(
    fewest,
    setWaitFor.isPending ? setWaitFor.variables.waitFor : plan.waitFor,
  );
  const changeBy = (step: number): void =>
    setWaitFor.mutate({ planId: plan.id, waitFor: waitFor + step });

  return (
    <ListRow
      title={`Wait for ${waitFor} people`}
      detail={waitFor > joined ? "No match until they've joined" : 'Raise it if more are coming'}
      trailing={
        isOrganizer && (
          <Row>
            <RoundButton
              label="Wait for fewer people"
              icon="minus"
              ground="quiet"
              feeling="choice"
              disabled={waitFor <= fewest}
              onPress={() => changeBy(-1)}
            />
            <RoundButton
              label="Wait for more people"
              icon="plus"
              ground="quiet"
              feeling="choice"
              disabled={waitFor >= limits.members.max}
              onPress={() => changeBy(1)}
            />
          </Row>
        )
      }
    />
  );
}
