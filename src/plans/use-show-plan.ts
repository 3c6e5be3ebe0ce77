import { router, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';

/**
 * Leaves this screen for the plan's own. The router's `dismissTo` goes by a route's name alone, so
 * it would also unwind to another plan's screen.
 */
export function useShowPlan(planId: string): () => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return () => {
    const beneath = navigation.getState().routes.at(-2);
    const params: { planId?: string } | undefined = beneath?.params;
    if (beneath?.name === 'plans/[planId]/index' && params?.planId === planId) router.back();
    else router.replace(`/plans/${planId}`);
  };
}
