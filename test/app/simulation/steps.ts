import type { ItemChanges, TripItem } from '@wayword/contract/trip-item';

import { filterFields } from '@/lib/changed-fields';

import type { Environment } from '../../support/device/environments';
import type { TestApp } from '../../support/device/test-app';
import type { Fault } from '../../support/fault-switch';
import { buildTip } from '../../support/posts';
import type { TestUser } from '../../support/users';
import type { History } from './history';
import { createRandom, type Random } from './random';

type StepContext = Environment & {
  app: TestApp;
  users: TestUser[];
  history: History;
  random: Random;
  /** Makes each value that a step writes unique. */
  stepNumber: number;
};

const HOUR_MS = 3_600_000;

const faults: Fault[] = [
  { type: 'fail' },
  { type: 'loseReply' },
  { type: 'loseReply' },
  { type: 'delay', delayMs: 3000 },
  { type: 'delay', delayMs: 40_000 },
  { type: 'delayReply', delayMs: 3000 },
  { type: 'delayReply', delayMs: 40_000 },
  { type: 'refuse', code: 'unavailable' },
  { type: 'refuse', code: 'rate_limited' },
  { type: 'captivePortal' },
];

function pickItem({ app, history, random }: StepContext): TripItem | undefined {
  // In creation order, because ties in position are ordered by the random ids.
  const items = app.getTrips().flatMap((trip) => trip.items);
  const itemIds = [...history.tripIdsByItemId.keys()];
  return random.pickOne(itemIds.flatMap((itemId) => items.find(({ id }) => id === itemId) ?? []));
}

function omitUnchangedFields(changes: ItemChanges, item: TripItem) {
  return filterFields(changes, (field) => changes[field] !== item[field]);
}

function editItem(context: StepContext) {
  const { app, history, random, stepNumber } = context;
  const item = pickItem(context);
  if (!item) return;
  const choices: ItemChanges[] = [
    { title: `Title ${stepNumber}` },
    { note: `Note ${stepNumber}` },
    { visited: !item.visited },
    { day: 1 + random.drawInteger(5), position: -stepNumber * 10_000 },
    { lat: stepNumber / 10, lng: stepNumber / 10 },
  ];
  const changes = { ...random.pickOne(choices), ...random.pickOne(choices) };
  app.actions.editItem(item.tripId, item.id, changes);
  history.recordEdit(app, item.id, omitUnchangedFields(changes, item));
}

function addItems({ app, history, random }: StepContext) {
  const trip = random.pickOne(app.getTrips());
  if (!trip) return;
  const notes = Array(random.pickOne([1, 1, 2])).fill({ sourceType: 'note', title: 'Lunch' });
  for (const id of app.actions.addItems(trip.id, notes)) history.tripIdsByItemId.set(id, trip.id);
}

function removeItem(context: StepContext) {
  const { app, history, random } = context;
  const item = pickItem(context);
  if (!item) return;
  app.actions.removeItem(item.tripId, item.id);
  history.removals.push({ app, itemId: item.id });
  const isUndone = random.drawBoolean(40);
  if (isUndone)
    history.tripIdsByItemId.set(app.actions.restoreItem(item.tripId, item), item.tripId);
}

function changeTrips({ app, history, random, stepNumber }: StepContext) {
  const trip = random.pickOne(app.getTrips());
  if (!trip) return;
  if (random.drawBoolean(40)) {
    history.tripIds.add(app.actions.createTrip({ title: 'Porto', destination: 'Porto' }));
  } else if (trip.members.length === 1 && random.drawBoolean(50)) {
    app.actions.deleteTrip(trip.id);
    history.tripIds.delete(trip.id);
  } else {
    app.actions.editTrip(trip.id, { title: `Trip ${stepNumber}` });
  }
}

function changeTips({ app, history, random, stepNumber }: StepContext) {
  const tip = { app, authorId: app.getState().session.account!.id, body: `Tip ${stepNumber}` };
  const [tipId] =
    random.pickOne([...history.tips].filter(([id, each]) => each.app === app && app.getPost(id))) ??
    [];
  if (!tipId) {
    history.tips.set(app.actions.createPost(buildTip({ body: tip.body })), tip);
  } else if (random.drawBoolean(70)) {
    app.actions.editPost(tipId, { body: tip.body });
    history.tips.set(tipId, tip);
  } else {
    app.actions.deletePost(tipId);
    history.tips.delete(tipId);
  }
}

function applyLostEditAgain({ app, history }: StepContext) {
  const change = app.getChanges().find(({ op }) => op.failure?.code === 'edit_conflict');
  if (change?.op.kind !== 'editItem') return;
  const { tripId, item, changes } = change.op.payload;
  const currentItem = app.getItems({ id: tripId }).find(({ id }) => id === item.id);
  if (!currentItem) return;
  app.actions.applyChangeAgain(change.id);
  history.recordResolution(app, item.id, changes);
  history.recordEdit(app, item.id, omitUnchangedFields(changes, currentItem));
}

async function toggleConnection({ app, random }: StepContext) {
  await app.setConnected(random.drawBoolean(45));
}

function toggleFaults({ app, random }: StepContext) {
  const faultPercent = random.pickOne([0, 25, 60]);
  const faultRandom = createRandom(String(random.drawInteger(2 ** 32)));
  app.faults.clear();
  app.faults.addRule(() =>
    faultRandom.drawBoolean(faultPercent) ? faultRandom.pickOne(faults) : undefined,
  );
}

async function restartApp({ app, random }: StepContext) {
  const isCrash = random.drawBoolean(50);
  if (!isCrash) await app.services.flushCache();
  await app.restart();
}

/** A device can correct its clock only after one prompt reply from the server. */
async function changeClock({ app, random }: StepContext) {
  app.faults.clear();
  app.device.setConnected(true);
  await app.restart(() => app.device.setClockSkew(random.pickOne([-24, -1, 0, 1, 24]) * HOUR_MS));
}

async function expireTokens({ server, users }: StepContext) {
  await server.expireAccessTokens(users);
}

const stepWeights = new Map<(context: StepContext) => unknown, number>([
  [editItem, 14],
  [addItems, 2],
  [removeItem, 1],
  [changeTrips, 1],
  [changeTips, 2],
  [applyLostEditAgain, 1],
  [toggleConnection, 5],
  [toggleFaults, 3],
  [restartApp, 2],
  [changeClock, 1],
  [expireTokens, 1],
]);

export const weightedSteps = [...stepWeights].flatMap(([step, weight]) =>
  Array<typeof step>(weight).fill(step),
);
