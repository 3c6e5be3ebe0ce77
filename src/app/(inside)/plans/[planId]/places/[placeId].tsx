import type { ReactNode } from 'react';

import { PlanPlaceScreen } from '@/plans/plan-place-screen';
import { WithPlan } from '@/plans/with-plan';

export default function PlanPlaceRoute(): ReactNode {
  return <WithPlan screen={PlanPlaceScreen} />;
}
