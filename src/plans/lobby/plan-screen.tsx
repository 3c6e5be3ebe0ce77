import type { ReactNode } from 'react';

import type { PlanProps } from '../with-plan';
import { EndedPlan } from './ended-plan';
import { Lobby } from './lobby';

export function PlanScreen({ plan }: PlanProps): ReactNode {
  return plan.status === 'open' ? <Lobby plan={plan} /> : <EndedPlan plan={plan} />;
}
