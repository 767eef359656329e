import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { pressButton, pressRadio } from './appActions';
import { advanceTime } from './renderApp';

const ROW_LAYOUT = { x: 0, y: 0, width: 358, height: 80 };

/** Drags the row named `name` to the left by `distance` dp, and lets go. */
export async function swipeRow(name, distance = 240) {
  const row = screen.getByRole('button', { name });
  let detector = row;
  while (
    detector.type !== GestureDetector ||
    detector.props.gesture.handlerName !== 'PanGestureHandler'
  ) {
    detector = detector.parent;
  }
  // The event bubbles up to the swipeable container.
  fireEvent(row, 'layout', { nativeEvent: { layout: ROW_LAYOUT } });
  await act(async () =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX: -distance / 2, velocityX: 0 },
      { translationX: -distance, velocityX: 0 },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
  await advanceTime();
}

/** Goes from Home to a person's summary. */
export async function openPerson(label) {
  await pressButton('See all');
  await pressRadio('By person, View');
  await pressButton(new RegExp(label.replace(/[$(){}]/g, '\\$&')));
}
