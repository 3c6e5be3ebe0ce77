import type { ReactNode } from 'react';

import { InviteScreen } from '@/plans/lobby/invite-screen';
import { WithPlan } from '@/plans/with-plan';

export default function InviteRoute(): ReactNode {
  return <WithPlan screen={InviteScreen} />;
}
