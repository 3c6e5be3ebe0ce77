import { useIsMutating } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

import { reasonOf, type FailureReason } from '@/api/failure';
import { useLookup } from '@/api/use-call';
import type { Listening } from '@/api/use-feed';
import { DeadEnd } from '@/components/dead-end';
import { NotLoaded } from '@/components/not-loaded';
import { Page } from '@/components/page';
import { TopBar } from '@/components/top-bar';
import { idSchema } from '@domain/fields';
import type { Plan } from '@domain/plan';

import { usePlan } from './plan-data';

export type PlanProps = { plan: Plan };

type Props = { screen: ComponentType<PlanProps> };

/** Hands the route's plan to a screen, or says why there is none. */
export function WithPlan({ screen }: Props): ReactNode {
  const planId = idSchema.safeParse(useLocalSearchParams().planId).data;
  return planId ? (
    <LoadedPlan key={planId} planId={planId} screen={screen} />
  ) : (
    <PlanGone code={null} />
  );
}

function LoadedPlan({ planId, screen: PlanScreen }: Props & { planId: string }): ReactNode {
  const { data: plan, ...listening } = usePlan(planId);
  const leaving =
    useIsMutating({ mutationKey: ['leavePlan'] }) + useIsMutating({ mutationKey: ['deletePlan'] }) >
    0;

  const [lastCode, setLastCode] = useState<string | null>(null);
  if (plan && plan.code !== lastCode) setLastCode(plan.code);
  // Someone who left by their own hand needs no explanation while the screen slides away.
  const [leftByChoice, setLeftByChoice] = useState(false);
  if (plan === null && leaving && !leftByChoice) setLeftByChoice(true);

  if (plan) return <PlanScreen plan={plan} />;
  if (plan === null && !leftByChoice) return <PlanGone code={lastCode} />;
  return <PlanNotLoaded {...listening} />;
}

export function PlanNotLoaded({ failed, retry }: Listening): ReactNode {
  return (
    <Page header={<TopBar title="Plan" />}>
      <NotLoaded what="this plan" failed={failed} retry={retry} />
    </Page>
  );
}

const goneWords: Partial<Record<FailureReason, { title: string; detail: string }>> = {
  removed: {
    title: 'You were removed from this plan',
    detail: 'The organizer went on without you. Your swipes were deleted.',
  },
  'code-not-found': {
    title: 'This plan was deleted',
    detail: 'The organizer deleted it, along with all its swipes.',
  },
};

const unsureWords = {
  title: "You're no longer in this plan",
  detail: 'It was deleted, or you left or were removed.',
};

/** The rules refuse a deleted plan and a removed member alike. The plan's code tells them apart. */
function PlanGone({ code }: { code: string | null }): ReactNode {
  const reason = reasonOf(useLookup('previewPlan', code === null ? null : { code }).error);
  return <DeadEnd icon="user-x" {...((reason && goneWords[reason]) ?? unsureWords)} />;
}
