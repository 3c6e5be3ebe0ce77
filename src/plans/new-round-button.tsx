import type { ReactNode } from 'react';

import { useAction } from '@/api/use-call';
import { Button, type ButtonKind } from '@/components/button';
import { showError } from '@/components/toast';

import { useEnterPlan } from './use-enter-plan';
import type { PlanProps } from './with-plan';

export function NewRoundButton({ plan, kind }: PlanProps & { kind: ButtonKind }): ReactNode {
  const newRound = useAction('startNewRound', {
    onSuccess: useEnterPlan(),
    onError: showError,
  });
  return (
    <Button
      kind={kind}
      icon="refresh-cw"
      label={plan.nextPlanId ? 'Go to the new round' : 'New round'}
      busy={newRound.isPending}
      onPress={() => newRound.mutate({ planId: plan.id })}
    />
  );
}
