import type { ReactNode } from 'react';

import { Remark } from '@/components/remark';

export function PrivacyPromise(): ReactNode {
  return <Remark centered icon="lock" text="Your swipes are never shown to anyone." />;
}
