import type { Authenticate } from '../domain/auth/authenticate';
import type { Context } from '../domain/context';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
    authenticate: Authenticate;
  }

  interface FastifyRequest {
    /** Set on every route that is not public. */
    userId: string | undefined;
  }
}
