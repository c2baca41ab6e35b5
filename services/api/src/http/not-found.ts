import type { FastifyReply, FastifyRequest } from 'fastify';

import { DomainError } from '../domain/domain-error';
import { sendPage } from '../pages/send-page';
import { sendError, setErrorStatus } from './error-handler';

/** Answers a browser's navigation with the error page, and any other request with JSON. */
export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  const error = new DomainError('not_found', 'There’s nothing at this address.');
  if (request.headers.accept?.includes('text/html')) {
    sendPage(setErrorStatus(reply, error), 'error', { error });
  } else {
    sendError(error, request, reply);
  }
}
