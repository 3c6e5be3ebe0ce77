import { z } from 'zod';

import { useSavedValue } from '@/api/use-saved-value';
import { useProfile } from '@/auth/visitor';
import { showError } from '@/components/toast';
import { usePermission } from '@/device/use-permission';

/** For the moment someone makes or joins a plan, when there is first news to wait for. Asks once. */
export function useOfferNotifications(): () => void {
  const { pushEnabled } = useProfile();
  const { permission, ask } = usePermission('notifications');
  const [offered, setOffered] = useSavedValue('notifications-offered', z.boolean());

  return () => {
    if (offered || !pushEnabled || permission !== 'unasked') return;
    setOffered(true);
    ask().catch(showError);
  };
}
