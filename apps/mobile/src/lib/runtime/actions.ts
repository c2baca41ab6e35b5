import * as notificationActions from '../notifications/notification-actions';
import * as resolutionActions from '../outbox/resolution-actions';
import * as peopleActions from '../people/people-actions';
import { storePhoto } from '../photos/local-photos';
import * as answerActions from '../posts/answer-actions';
import * as postActions from '../posts/post-actions';
import * as sessionActions from '../session/session-actions';
import * as itemActions from '../trips/item-actions';
import * as memberActions from '../trips/member-actions';
import * as transferActions from '../trips/transfer-actions';
import * as tripActions from '../trips/trip-actions';
import type { Services } from './services';

const unboundActions = {
  ...sessionActions,
  ...tripActions,
  ...itemActions,
  ...memberActions,
  ...transferActions,
  ...postActions,
  ...answerActions,
  ...peopleActions,
  ...notificationActions,
  ...resolutionActions,
  storePhoto,
};

type Bound<Action> = Action extends (services: Services, ...args: infer Args) => infer Result
  ? (...args: Args) => Result
  : never;

/**
 * Every write that a screen can make. A synchronous action goes through the outbox and works
 * offline; one that returns a promise needs the server, except `storePhoto` and `signOut`. Both
 * kinds throw `ApiError`.
 */
export type Actions = {
  [Name in keyof typeof unboundActions]: Bound<(typeof unboundActions)[Name]>;
};

export function bindActions(services: Services): Actions {
  const entries = Object.entries<(services: Services, ...args: never[]) => unknown>(unboundActions);
  return Object.fromEntries(
    entries.map(([name, action]) => [name, action.bind(undefined, services)]),
  ) as Actions;
}
