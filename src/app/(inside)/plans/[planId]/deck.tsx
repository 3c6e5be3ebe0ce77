import type { ReactNode } from 'react';

import { DeckScreen } from '@/deck/deck-screen';
import { WithPlan } from '@/plans/with-plan';

export default function DeckRoute(): ReactNode {
  return <WithPlan screen={DeckScreen} />;
}
