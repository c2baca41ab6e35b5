import { randomUUID } from 'node:crypto';

import { newAnswerSchema } from '@wayword/contract/answer';
import { collectFieldErrors, errorStatusByCode } from '@wayword/contract/error';
import { SERVER_TIME_HEADER } from '@wayword/contract/server-config';
import type * as z from 'zod';

import { createApiClient, type OperationId } from '../api-client';
import { matchEndpoint } from '../match-endpoint';
import { buildAnswer } from '../posts';
import type { TestSession, TestUser, UserOptions } from '../users';
import { accountHandlers, getAccount, startSession } from './account-handlers';
import { discoveryHandlers } from './discovery-handlers';
import { itemHandlers } from './item-handlers';
import { peopleHandlers } from './people-handlers';
import { addAnswer, postHandlers } from './post-handlers';
import {
  createServerState,
  MEMORY_SERVER_URL,
  RequestError,
  type HandlerInput,
  type Handlers,
} from './state';
import { tripHandlers } from './trip-handlers';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

function parseRequestPart(schema: z.ZodType | undefined, value: unknown) {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  const fields = collectFieldErrors(result.error);
  throw new RequestError('invalid_request', Object.values(fields)[0], fields);
}

/**
 * The API without PostgreSQL or a network. Requests and replies are validated against the
 * contract, and item edits use the real server's merge function.
 */
export function createMemoryServer(getTime: () => number = () => Date.now()) {
  const state = createServerState(getTime);
  const defects: unknown[] = [];
  const handlers: Handlers = {
    ...accountHandlers,
    ...peopleHandlers,
    ...postHandlers,
    ...discoveryHandlers,
    ...tripHandlers,
    ...itemHandlers,
  };

  function createJsonResponse(body: unknown, status = 200) {
    const headers = { 'content-type': 'application/json', [SERVER_TIME_HEADER]: String(getTime()) };
    return new Response(JSON.stringify(body), { status, headers });
  }

  async function routeRequest(request: Request) {
    const { operationId, endpoint, params, query } = matchEndpoint(request);
    const handler = handlers[operationId];
    if (!handler) {
      throw new Error(`The in-memory server does not implement ${operationId}. Use setHandler().`);
    }

    const json = endpoint.body && JSON.parse(await request.text());
    const form = endpoint.uploadFields && (await request.formData());
    const userId = state.authenticate(
      request.headers.get('authorization')?.replace('Bearer ', ''),
    )!;
    if (endpoint.access !== 'public' && !userId) throw new RequestError('unauthenticated');
    if (endpoint.access === 'profile' && !getAccount(state, userId).profileComplete) {
      throw new RequestError('profile_incomplete');
    }

    const result = await handler({
      state,
      userId,
      params: parseRequestPart(endpoint.params, params),
      query: parseRequestPart(endpoint.query, query),
      body: form ?? parseRequestPart(endpoint.body, json),
    });
    if (endpoint.response) return createJsonResponse(endpoint.response.parse(result));
    if (!endpoint.downloadTypes) return new Response(null, { status: 204 });
    return new Response(String(result), {
      headers: { 'content-type': endpoint.downloadTypes[0]! },
    });
  }

  async function handleRequest(request: Request) {
    try {
      return await routeRequest(request);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        defects.push(error);
        throw error;
      }
      const { code, message, fields } = error;
      return createJsonResponse({ code, message, fields }, errorStatusByCode[code]);
    }
  }

  function createClient(accessToken?: string) {
    return createApiClient(MEMORY_SERVER_URL, accessToken, (url, init) =>
      handleRequest(new Request(String(url), init)),
    );
  }

  async function signIn(email = `${randomUUID()}@example.test`): Promise<TestSession> {
    const { user, ...tokens } = startSession(state, email);
    return { id: user.id, email, ...tokens, ...createClient(tokens.accessToken) };
  }

  return {
    url: MEMORY_SERVER_URL,
    state,
    realtime: state.realtime,
    fetch: handleRequest,
    openSocket: state.realtime.openSocket,
    anonymous: createClient(),
    signIn,
    async createUser({ email, ...profile }: UserOptions = {}): Promise<TestUser> {
      const session = await signIn(email);
      const suffix = session.id.slice(0, 8);
      const body = { handle: `user_${suffix}`, displayName: `Traveller ${suffix}`, ...profile };
      await session.call('updateAccount', { body });
      return { ...session, handle: body.handle, displayName: body.displayName };
    },
    getSignInCode: (email: string) => state.codesByEmail.get(email)!,
    /** Expires every access token except those of `keptSessions`. */
    async expireAccessTokens(keptSessions: TestSession[] = []) {
      for (const session of state.sessions) {
        session.isAccessExpired = !keptSessions.some(
          (kept) => kept.accessToken === session.accessToken,
        );
      }
    },
    /** Answers the ask as someone without an account does on its web page. */
    answerByLink(ask: { id: string }, guestName = 'Marta', fields?: object) {
      const input = newAnswerSchema.parse(buildAnswer(fields));
      return addAnswer(state, ask.id, input, { author: null, guestName });
    },
    /** Replaces a route, or adds one that needs the outside world, such as `unfurlLink`. */
    setHandler(operationId: OperationId, handler: (input: HandlerInput) => unknown) {
      handlers[operationId] = handler;
    },
    /** The app sees an unimplemented or crashed route as a network error, so call this last. */
    assertNoDefects() {
      if (defects.length > 0) throw defects[0];
    },
  };
}
