import type { ReactNode } from 'react';

import { Remark } from '@/components/remark';
import { counted } from '@/components/wording';
import { useIsOnline } from '@/device/app-status';
import { PrivacyPromise } from '@/plans/privacy-promise';
import { useHeldCount } from '@/swipes/use-own-swipes';
import { useRoom } from '@/theme/look';

/** One line under the buttons, so that the cards do not jump when the network comes and goes. */
export function DeckFootnote({ planId }: { planId: string }): ReactNode {
  const online = useIsOnline();
  const { cramped } = useRoom();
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
    return <Remark centered icon="wifi-off" color="caution" text="Offline. Swiping still works." />;
  return cramped ? null : <PrivacyPromise />;
}
