import { expect, test } from 'vitest';

import { launchApp, setUpSharedTrip } from '../../support/device/test-app';

async function setUpTwoTabs() {
  const context = await setUpSharedTrip();
  return {
    ...context,
    tabs: [context.app, await launchApp(context.environment, context.app.device)],
  };
}

test('each tab shows the other’s queued edits, and each edit is sent once', async () => {
  const { tabs, clock, trip } = await setUpTwoTabs();
  await tabs[0].setConnected(false);

  for (const tab of tabs) tab.actions.addItem(trip.id, { sourceType: 'note', title: 'Ferry' });
  await clock.advance();
  for (const tab of tabs) expect(tab.getChanges()).toHaveLength(2);
  await tabs[0].setConnected(true);

  expect(tabs[0].faults.countCalls('addItem')).toBe(2);
  for (const tab of tabs) {
    expect(tab.getChanges()).toEqual([]);
    expect(tab.getItems(trip)).toHaveLength(3);
  }
});

test('two tabs with an expired token refresh it once', async () => {
  const { tabs, server } = await setUpTwoTabs();
  await server.expireAccessTokens();

  await Promise.all(tabs.map((tab) => tab.services.callApi('getAccount', {})));

  expect(tabs[0].faults.countCalls('refreshTokens')).toBe(1);
});

test('signing out in one tab signs out the other', async () => {
  const { tabs, clock } = await setUpTwoTabs();

  await tabs[0].actions.signOut();
  await clock.advance();

  expect(tabs[1].getState().session.account).toBeNull();
  expect(tabs[1].getTrips()).toEqual([]);
});
