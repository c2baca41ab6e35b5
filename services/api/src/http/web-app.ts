import { extname, join } from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { sendNotFound } from './not-found';

/** Expo names the files in these directories by their content hash. */
const hashedDirectories = ['_expo/static/', 'assets/'];

/** Serves the exported web app in `directory` at /app/. Paths without a file open the app. */
export function addWebApp(app: FastifyInstance, directory: string): void {
  const { settings } = app.context;
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/favicon.ico', (_request, reply) => reply.redirect('/app/favicon.ico'));
  app.get('/app', (request, reply) => reply.redirect(request.url.replace('/app', '/app/')));

  app.register(
    async (scope) => {
      await scope.register(helmet, {
        contentSecurityPolicy: {
          directives: {
            // Map tiles and sign-in providers are on hosts that the operator chooses.
            imgSrc: ['*', 'data:', 'blob:'],
            connectSrc: ['*', 'ws:', 'wss:', 'data:', 'blob:'],
            upgradeInsecureRequests: null,
          },
        },
        // Social sign-in returns through a popup, which needs its `window.opener`.
        crossOriginOpenerPolicy: false,
        // Tile servers require a referrer, and the path can contain an invite token.
        referrerPolicy: { policy: 'strict-origin' },
        strictTransportSecurity: settings.publicUrl.startsWith('https:') && {
          includeSubDomains: false,
        },
      });
      await scope.register(fastifyStatic, {
        root: directory,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const isHashed = hashedDirectories.some((name) => path.startsWith(join(directory, name)));
          reply.header(
            'cache-control',
            isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const { pathname } = new URL(request.url, settings.publicUrl);
        const isAppRoute = ['GET', 'HEAD'].includes(request.method) && extname(pathname) === '';
        return isAppRoute ? reply.sendFile('index.html') : sendNotFound(request, reply);
      });
    },
    { prefix: '/app' },
  );
}
