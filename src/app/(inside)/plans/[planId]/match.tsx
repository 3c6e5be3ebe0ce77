import type { ReactNode } from 'react';

import { MatchScreen } from '@/plans/match/match-screen';
import { WithPlan } from '@/plans/with-plan';

export default function MatchRoute(): ReactNode {
  return <WithPlan screen={MatchScreen} />;
}
