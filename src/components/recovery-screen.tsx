import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Page } from './page';

export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page footer={<Button label="Try again" onPress={() => void retry()} />}>
      <EmptyState
        icon="life-buoy"
        title="Something went wrong"
        detail="Your plans and swipes are safe. If this keeps happening, close Yeswhere and open it again."
      />
    </Page>
  );
}
