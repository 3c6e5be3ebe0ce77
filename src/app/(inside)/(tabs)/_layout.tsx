import type { ReactNode } from 'react';

import { useServices } from '@/device/services';
import { useCircle } from '@/friends/use-circle';

export default function TabBarLayout(): ReactNode {
  const { TabBar } = useServices();
  return <TabBar friendRequests={useCircle().data?.incoming.length ?? 0} />;
}
