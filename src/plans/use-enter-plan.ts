import { router } from 'expo-router';

import { goHome } from '@/components/navigation';
import { feel } from '@/device/haptics';
import { useOfferNotifications } from '@/notifications/use-offer-notifications';

/** Opens the lobby of a plan just made or joined. Back then leads to Plans, not to the form. */
export function useEnterPlan(): (plan: { planId: string }) => void {
  const offerNotifications = useOfferNotifications();
  return ({ planId }) => {
    feel('done');
    goHome();
    router.navigate(`/plans/${planId}`);
    offerNotifications();
  };
}
