import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { advanceTime } from './render-app';

/** Longer than a sheet's transition and a text field's debounce. */
const TRANSITION_TIME_MS = 250;

/** The second step covers the requests and transitions that the first one's timers start. */
export async function waitForTransitions() {
  await advanceTime(TRANSITION_TIME_MS);
  await advanceTime(TRANSITION_TIME_MS);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await waitForTransitions();
}

/** Delivers both presses before any promise that the first one created has settled. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitForTransitions();
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
  await waitForTransitions();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForTransitions();
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitForTransitions();
}
