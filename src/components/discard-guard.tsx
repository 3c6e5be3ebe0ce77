import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

type Props = {
  unsaved: boolean;
  /** While this is given, going back runs it and stays on the screen. */
  onStepBack?: () => void;
};

// The top bar and Android's button send the first. The edge swipe on iOS sends the second.
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Asks before going back throws away what was entered. */
export function DiscardGuard({ unsaved, onStepBack }: Props): ReactNode {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const stay = (): void => setHeldAction(null);

  usePreventRemove(unsaved || onStepBack !== undefined, ({ data: { action } }) => {
    if (!BACK_ACTIONS.includes(action.type)) navigation.dispatch(action);
    else if (onStepBack) onStepBack();
    else setHeldAction(action);
  });

  if (!heldAction) return null;
  return (
    <Sheet title="Leave without saving?" onClose={stay}>
      <AppText color="secondary">What you entered here will be lost.</AppText>
      <Button kind="harmful" label="Discard" onPress={() => navigation.dispatch(heldAction)} />
      <Button kind="quiet" label="Keep editing" onPress={stay} />
    </Sheet>
  );
}
