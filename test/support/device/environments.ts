import { setImmediate } from 'node:timers/promises';

import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createMemoryServer } from '../memory-server/memory-server';
import type { TestServer } from '../test-server';
import type { TestSession, TestUser, UserOptions } from '../users';
import type { Backend } from './test-device';
import { createVirtualClock } from './virtual-clock';

/** A server and the clock that it shares with the devices of a test. */
export interface Environment {
  clock: ReturnType<typeof createVirtualClock>;
  server: Backend & {
    createUser(options?: UserOptions): Promise<TestUser>;
    signIn(email?: string): Promise<TestSession>;
    expireAccessTokens(keptSessions: TestSession[]): Promise<unknown>;
  };
}

export function createMemoryEnvironment() {
  const clock = createVirtualClock(() => setImmediate());
  const server = createMemoryServer(clock.getTime);
  onTestFinished(server.assertNoDefects);
  return { clock, server } satisfies Environment;
}

/** The real server runs in this process, so mocking `Date` gives it the virtual time too. */
export function createRealEnvironment(server: TestServer): Environment {
  const pendingWork = new Set<Promise<unknown>>();

  function trackWork<Result>(work: Promise<Result>) {
    pendingWork.add(work);
    return work.finally(() => pendingWork.delete(work));
  }

  async function waitForIdle() {
    do {
      await Promise.allSettled(pendingWork);
      await setImmediate();
    } while (pendingWork.size > 0);
  }

  /** Drops the abort signal, so that a request can arrive after its sender has given up. */
  async function fetchWholeReply(request: Request) {
    const response = await fetch(request, { signal: null });
    return new Response(response.body && (await response.arrayBuffer()), response);
  }

  onTestFinished(() => void vi.useRealTimers());
  return {
    clock: createVirtualClock(waitForIdle, (time) => vi.setSystemTime(time)),
    server: {
      url: server.url,
      createUser: server.createUser,
      signIn: server.signIn,
      getSignInCode: (email) => server.inbox.getSignInCode(email),
      fetch: (request) => trackWork(fetchWholeReply(request)),
      openSocket(url, handlers) {
        const socket = new WebSocket(url);
        socket
          .on('open', handlers.onOpen)
          .on('close', handlers.onClose)
          .on('error', handlers.onClose);
        socket.on('message', (data) => handlers.onMessage(String(data)));
        void trackWork(
          new Promise((resolve) => socket.once('message', resolve).once('close', resolve)),
        );
        return socket;
      },
      expireAccessTokens: (keptSessions) =>
        server.database.execute(
          `UPDATE session_tokens SET access_expires_at = now() - interval '1 minute'
           WHERE access_token_hash NOT IN (SELECT sha256(token::bytea) FROM unnest($1::text[]) token)`,
          [keptSessions.map((session) => session.accessToken)],
        ),
    },
  };
}
