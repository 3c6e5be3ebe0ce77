import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/api/use-call';
import { goHome } from '@/components/navigation';
import { OptionsSheet, type Option } from '@/components/options-sheet';
import { RoundButton } from '@/components/round-button';
import { useSwipeQueue } from '@/swipes/swipe-queue-provider';
import type { Plan } from '@domain/plan';

import { OLDER_PLANS_KEY } from '../past/use-past-plans';
import { useIsOrganizer } from '../plan-data';
import type { PlanProps } from '../with-plan';

function leavingWords(plan: Plan, isOrganizer: boolean): string {
  if (plan.memberIds.length === 1) return "You're its only member, so the plan is deleted.";
  const loss =
    plan.status === 'open'
      ? 'Your swipes are deleted, and the others can match without you.'
      : "It leaves your Past, and you can't rejoin.";
  return isOrganizer ? `${loss} The longest-standing member becomes the organizer.` : loss;
}

function useOptions(plan: Plan): Option[] {
  const isOrganizer = useIsOrganizer(plan);
  const queue = useSwipeQueue();
  const queryClient = useQueryClient();
  const planId = plan.id;

  function putAway(): void {
    queue.forget(planId);
    void queryClient.resetQueries({ queryKey: [OLDER_PLANS_KEY] });
    goHome();
  }
  const closePlan = useAction('closePlan');
  const leavePlan = useAction('leavePlan', { onSuccess: putAway });
  const deletePlan = useAction('deletePlan', { onSuccess: putAway });

  const edit: Option = {
    label: 'Edit title and time',
    icon: 'edit-2',
    onPress: () => router.navigate(`/plans/${planId}/edit`),
  };
  const close: Option = {
    label: 'Close plan',
    icon: 'archive',
    confirmation: {
      question: `Close ${plan.title}?`,
      consequence:
        "Swiping ends for everyone, with no match. The plan moves to Past and can't be reopened.",
      verb: 'Close plan',
      run: () => closePlan.mutateAsync({ planId }),
    },
  };
  const leave: Option = {
    label: 'Leave plan',
    icon: 'log-out',
    confirmation: {
      question: `Leave ${plan.title}?`,
      consequence: leavingWords(plan, isOrganizer),
      verb: 'Leave plan',
      run: () => leavePlan.mutateAsync({ planId }),
    },
  };
  const destroy: Option = {
    label: 'Delete plan',
    icon: 'trash-2',
    confirmation: {
      question: `Delete ${plan.title}?`,
      consequence: "It's gone for everyone, along with all the swipes. This can't be undone.",
      verb: 'Delete plan',
      run: () => deletePlan.mutateAsync({ planId }),
    },
  };

  if (!isOrganizer) return [leave];
  return plan.status === 'open' ? [edit, close, leave, destroy] : [leave, destroy];
}

export function PlanOptions({ plan }: PlanProps): ReactNode {
  const options = useOptions(plan);
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton label="Plan options" icon="more-horizontal" onPress={() => setOpen(true)} />
      {open && <OptionsSheet title={plan.title} options={options} onClose={() => setOpen(false)} />}
    </>
  );
}
