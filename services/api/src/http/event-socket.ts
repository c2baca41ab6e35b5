import websocket, { type WebSocket } from '@fastify/websocket';
import { socketCloseCodes } from '@wayword/contract/event';
import type { FastifyInstance, onResponseHookHandler } from 'fastify';
import * as z from 'zod';

import { createUnauthenticatedError } from '../domain/auth/unauthenticated-error';
import { DomainError } from '../domain/domain-error';
import { RateLimitError } from '../domain/rate-limit';
import { startEventListener, synchronizeSubscribers } from '../events/event-listener';
import { createSocketRegistry, type SocketRegistry } from '../events/socket-registry';

const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;

const firstMessageSchema = z.object({ token: z.string() });

function parseAccessToken(message: string): string {
  try {
    return firstMessageSchema.parse(JSON.parse(message)).token;
  } catch {
    throw createUnauthenticatedError();
  }
}

function getCloseCode(error: unknown): number {
  if (error instanceof RateLimitError) return socketCloseCodes.limitExceeded;
  if (error instanceof DomainError) return socketCloseCodes.unauthenticated;
  return socketCloseCodes.unavailable;
}

/** A client sends exactly one message, its access token. A connection counts as one write. */
function acceptSocket(app: FastifyInstance, registry: SocketRegistry, socket: WebSocket): void {
  const timeout = setTimeout(
    () => socket.close(socketCloseCodes.unauthenticated),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(timeout));
  socket.once('message', async (message) => {
    clearTimeout(timeout);
    socket.once('message', () => socket.close(socketCloseCodes.limitExceeded));
    try {
      const accessToken = parseAccessToken(message.toString());
      const { userId, sessionId } = await app.authenticate(accessToken, { isWrite: true });
      if (socket.readyState !== socket.OPEN) return;
      const subscriber = { userId, sessionId, socket };
      registry.add(subscriber);
      // The session may have ended between the token lookup and the registration.
      await synchronizeSubscribers(app.context.database, [subscriber]);
    } catch (error) {
      if (!(error instanceof DomainError)) app.log.warn({ err: error }, 'Socket setup failed');
      socket.close(getCloseCode(error));
    }
  });
}

/** Pings every socket, and drops those that did not answer the previous ping. */
function startHeartbeat(app: FastifyInstance): NodeJS.Timeout {
  const awaitingPong = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        awaitingPong.add(socket);
        socket.once('pong', () => awaitingPong.delete(socket));
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/**
 * Node detaches the connection of an upgrade request from the server. Unless the upgrade succeeds,
 * nothing else closes it, and it would block shutdown.
 */
export const closeRefusedUpgrade: onResponseHookHandler = (request, _reply, done) => {
  if (request.headers.upgrade !== undefined) request.socket.destroySoon();
  done();
};

export async function addEventSocket(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // ws has already started closing the socket with the matching status code.
    errorHandler: (error) => app.log.info({ err: error }, 'Socket protocol error'),
  });
  const registry = createSocketRegistry();
  const listener = await startEventListener(app.context, registry);
  const heartbeat = startHeartbeat(app);
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await listener.stop();
  });
  app.get('/events', { websocket: true }, (socket) => acceptSocket(app, registry, socket));
}
