import { useNavigation, useRoute } from 'expo-router';
import {
  StackActions,
  usePreventRemove,
  type NavigationAction,
  type NavigationProp,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

type Props = {
  unsaved: boolean;
  /** Lets the form move on by itself when it has saved. */
  saving: boolean;
  /** While this is given, going back runs it and stays on the screen. */
  onStepBack?: () => void;
};

// The top bar and Android's button send the first. The edge swipe on iOS sends the second.
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Asks before leaving throws away what was entered. */
export function DiscardGuard({ unsaved, saving, onStepBack }: Props): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { key } = useRoute();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const stay = (): void => setHeldAction(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    const { index, routes } = navigation.getState();
    const screensAbove = index - routes.findIndex((other) => other.key === key);
    const goingBack = BACK_ACTIONS.includes(action.type);

    // A jump to Plans from a screen above the form stops at the form.
    if (screensAbove > 0) navigation.dispatch(StackActions.pop(screensAbove));
    else if (goingBack && onStepBack) onStepBack();
    else if (!goingBack && saving) navigation.dispatch(action);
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
