import type { ReactNode } from 'react';

import { MatchScreen } from '@/plans/match/match-screen';
import { useRecordReveal } from '@/plans/match/reveals';
import { WithPlan } from '@/plans/with-plan';

export default function MatchRoute(): ReactNode {
  useRecordReveal();
  return <WithPlan screen={MatchScreen} />;
}
