import type { ReactNode } from 'react';

import { PlanScreen } from '@/plans/lobby/plan-screen';
import { WithPlan } from '@/plans/with-plan';

export default function PlanRoute(): ReactNode {
  return <WithPlan screen={PlanScreen} />;
}
