import { hash } from 'node:crypto';

import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../domain/context';
import { setErrorStatus, translateError } from '../http/error-handler';
import { addAnswerPage } from './answer-page';
import { addFonts } from './fonts';
import { addInvitePage } from './invite-page';
import { addLegalPages } from './legal-pages';
import { addPostPage } from './post-page';
import { addPreviewPosters } from './preview-posters';
import { sendPage } from './send-page';
import { addMalformedLinkRoutes } from './shared-links';
import { stylesheet } from './stylesheet';
import { addUnsubscribePage } from './unsubscribe-page';

/** Serves the HTML pages. None of them has a script, needs an account or sends a Referer. */
export async function addPages(app: FastifyInstance, context: Context): Promise<void> {
  const { publicUrl } = context.settings;
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${hash('sha256', stylesheet, 'base64')}'`],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", publicUrl],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
  await app.register(compress, { globalDecompression: false });
  await app.register(formbody);

  app.setErrorHandler((cause, request, reply) => {
    const error = translateError(cause, request);
    return sendPage(setErrorStatus(reply, error), 'error', { error });
  });

  addMalformedLinkRoutes(app);
  addFonts(app);
  addPreviewPosters(app);
  addAnswerPage(app, context);
  addInvitePage(app, context);
  addPostPage(app, context);
  addLegalPages(app, context);
  await app.register(async (scope) => addUnsubscribePage(scope, context));
}
