import type { ReactNode } from 'react';

import { EditPlanScreen } from '@/plans/edit/edit-plan-screen';
import { WithPlan } from '@/plans/with-plan';

export default function EditPlanRoute(): ReactNode {
  return <WithPlan screen={EditPlanScreen} />;
}
