import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import type { IconName } from './icon';
import { goHome } from './navigation';
import { Page } from './page';
import { useAnnouncement } from './use-announcement';

/** Says why there is nothing here, and leads back to Plans. */
export function DeadEnd(state: { icon: IconName; title: string; detail: string }): ReactNode {
  useAnnouncement(state.title);
  return (
    <Page footer={<Button label="Back to Plans" onPress={goHome} />}>
      <EmptyState {...state} />
    </Page>
  );
}
