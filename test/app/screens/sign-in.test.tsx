import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';

async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Send me a code');
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await advanceTime();
}

async function renderCodeScreen(url = '/') {
  const server = createMemoryServer();
  const { email } = await server.createUser();
  const app = await renderApp(url, { server, user: null });
  await requestCode(email);
  return { ...app, getCode: () => server.getSignInCode(email) };
}

test('a first sign-in leads through Profile setup to the feed', async () => {
  const { server } = await renderApp('/', { user: null });
  await requestCode('Mia@Example.test ');
  await enterCode(server.getSignInCode('mia@example.test'));
  expect(screen).toHavePathname('/profile-setup');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Mia');
  await pressButton('Start exploring');

  expect(screen).toHavePathname('/');
});

test('the handle follows the name until it is edited', async () => {
  const server = createMemoryServer();
  await renderApp('/', { server, user: await server.signIn() });

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Inês O’Rocha');
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('inesorocha');

  fireEvent.changeText(screen.getByLabelText('Handle'), 'sunset');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Inês');
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('sunset');
});

test('a link opened while signed out resumes with its query unchanged', async () => {
  const text = 'a&b=c%26d e+f';
  const { getCode } = await renderCodeScreen(`/asks/new?city=${encodeURIComponent(text)}`);

  await enterCode(getCode());

  expect(await screen.findByLabelText('Destination')).toHaveDisplayValue(text);
});

test('verification times out after 15 seconds, and a retry signs in', async () => {
  const { device, getCode } = await renderCodeScreen();
  device.faults.inject('verifyCode', { type: 'delay', delayMs: 60_000 }, 1);
  await enterCode(getCode());

  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  await advanceTime(1000);
  expect(screen.getByRole('alert')).toHaveTextContent('That took too long. Try again.');

  await pressButton('Try again');
  expect(screen).toHavePathname('/');
});

test('a screen reader announces a failed request', async () => {
  const { setConnected, getCode } = await renderCodeScreen();
  await setConnected(false);

  await enterCode(getCode());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Can’t reach Wayword'),
  );
});

test('a code can be resent once every 30 seconds', async () => {
  const { device } = await renderCodeScreen();

  await pressButton('Send a new code');

  expect(device.faults.countCalls('requestCode')).toBe(2);
  expect(screen.getByRole('button', { name: 'A new code is on its way' })).toBeDisabled();
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('signing out warns of unsent changes', async () => {
  const { actions, setConnected } = await renderApp('/settings');
  await setConnected(false);
  act(() => void actions.createTrip({ title: 'Lisbon', destination: 'Lisbon' }));

  await pressButton('Sign out');
  expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();

  await pressButton('Sign out anyway');
  expect(screen).toHavePathname('/welcome');
});

test('the next account does not resume the screen on which a session ended', async () => {
  const { server, actions } = await renderApp('/settings/delete-account');
  const { email } = await server.createUser();
  await act(() => actions.signOut());

  await requestCode(email);
  await enterCode(server.getSignInCode(email));

  expect(screen).toHavePathname('/');
});
