// What a person does with a screen: look, tap, type and drag.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { eventually } from '../../support/eventually';

/** What shows these words, or has them as its spoken label. */
export const showing = (words) => [
  ...screen.queryAllByText(words),
  ...screen.queryAllByLabelText(words),
];

/** Every piece of text on the screen in front, icons aside. */
export const allText = () =>
  screen
    .queryAllByText(/[\p{L}\p{N}$]/u)
    .map((node) => node.children.filter((child) => typeof child === 'string').join(''));

export async function see(words) {
  try {
    await eventually(() => expect(showing(words).length).toBeGreaterThan(0));
  } catch {
    throw new Error(`"${words}" is not on the screen, which shows: ${allText().join(' | ')}`);
  }
  return showing(words).at(-1);
}

export const seeNo = (words) => eventually(() => expect(showing(words).length).toBe(0));

export async function tap(words) {
  await see(words);
  await eventually(() => expect(showing(words).at(-1)).toBeEnabled());
  await act(async () => fireEvent.press(showing(words).at(-1)));
}

export async function type(label, text) {
  const field = await see(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const tabNamed = (title) =>
  screen.UNSAFE_root.find(
    (node) => String(node.type).startsWith('RNSTabsScreen') && node.props.title === title,
  );

export async function openTab(title) {
  const tab = await eventually(() => tabNamed(title));
  const nativeEvent = {
    selectedScreenKey: tab.props.screenKey,
    provenance: 1,
    actionOrigin: 'user',
  };
  fireEvent(tab, 'tabSelected', { nativeEvent });
}

async function drag(gesture, translationX) {
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

export const dragCard = (distance) => drag(getByGestureTestId('top-card'), distance);

export async function swipeRowAway(words) {
  let row = await see(words);
  while (!row.props.onSwipeableOpen) row = row.parent;
  const layout = { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 90 } } };
  fireEvent(row.findAll((node) => node.props.onLayout)[0], 'layout', layout);
  await drag(row.findAllByType(GestureDetector)[0].props.gesture, -300);
}

/** As a screen reader's user picks from its list of actions. */
export async function chooseSpokenAction(words, label) {
  let element = await see(words);
  while (!element.props.accessibilityActions) element = element.parent;
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

/** Answers the platform's own "Date" or "Time" picker with an instant. */
export async function pick(label, timestamp) {
  const answer = { timestamp, utcOffset: 0 };
  if (Platform.OS === 'android') {
    const dialog = jest.requireMock(
      `@react-native-community/datetimepicker/src/specs/NativeModule${label}Picker`,
    );
    dialog.open.mockResolvedValueOnce({ ...answer, action: `${label.toLowerCase()}SetAction` });
    await tap(new RegExp(`^${label}, `));
  } else {
    const picker = await see(label);
    await act(async () => fireEvent(picker, 'change', { nativeEvent: answer }));
  }
}

export async function switchOff(label) {
  const toggle = await see(label);
  await act(async () => fireEvent(toggle, 'valueChange', false));
}
