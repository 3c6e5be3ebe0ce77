import type { ReactNode } from 'react';

import { Remark } from '@/components/remark';
import { counted } from '@/components/wording';
import { useIsOnline } from '@/device/app-status';
import { PrivacyPromise } from '@/plans/privacy-promise';
import { useHeldCount } from '@/swipes/use-own-swipes';

/** One line under the buttons, so that the cards do not jump when the network comes and goes. */
export function DeckFootnote({ planId }: { planId: string }): ReactNode {
  const online = useIsOnline();
  const held = useHeldCount(planId);

  if (held > 0)
    return (
      <Remark
        centered
        icon="upload-cloud"
        color="caution"
        text={`${counted(held, 'swipe')} waiting to send`}
      />
    );
  if (!online)
    return (
      <Remark
        centered
        icon="wifi-off"
        color="caution"
        text="You're offline. Swiping still works."
      />
    );
  return <PrivacyPromise />;
}
