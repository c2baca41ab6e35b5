import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Waits for the button `name`, presses it, and lets the requests that it starts finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
