import type { FastifyInstance } from 'fastify';

import type { Context } from '../domain/context';
import { addPages } from '../pages/add-pages';
import { addAccountRoutes } from './routes/account';
import { addAppLinkRoutes } from './routes/app-links';
import { addAuthRoutes } from './routes/auth';
import { addDiscoveryRoutes } from './routes/discovery';
import { addPeopleRoutes } from './routes/people';
import { addNotificationRoutes } from './routes/notifications';
import { addLinkPreviewRoutes } from './routes/link-previews';
import { addPhotoRoutes } from './routes/photos';
import { addPostRoutes } from './routes/posts';
import { addSystemRoutes } from './routes/system';
import { addTripFileRoutes } from './routes/trip-files';
import { addTripMemberRoutes } from './routes/trip-members';
import { addTripRoutes } from './routes/trips';

type AddRoutes = (app: FastifyInstance, context: Context) => void | Promise<void>;

/** Each entry gets a Fastify scope of its own, so its plugins and hooks affect only its routes. */
export const routeList: AddRoutes[] = [
  addSystemRoutes,
  addAppLinkRoutes,
  addNotificationRoutes,
  addAuthRoutes,
  addPeopleRoutes,
  addDiscoveryRoutes,
  addPostRoutes,
  addPhotoRoutes,
  addTripRoutes,
  addTripMemberRoutes,
  addTripFileRoutes,
  addLinkPreviewRoutes,
  addPages,
  addAccountRoutes,
];
