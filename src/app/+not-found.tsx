import type { ReactNode } from 'react';

import { DeadEnd } from '@/components/dead-end';

export default function NotFoundRoute(): ReactNode {
  return (
    <DeadEnd
      icon="link"
      title="That link leads nowhere"
      detail="Ask your friend for the plan's code instead."
    />
  );
}
