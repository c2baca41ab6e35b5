import { errorStatusByCode, type ErrorCode } from '@wayword/contract/error';

import type { OperationId } from './api-client';
import { matchEndpoint } from './match-endpoint';

export type Fetch = (request: Request) => Promise<Response>;

export type Fault =
  /** The request reaches the server after `delayMs`, even if the client has given up by then. */
  | { type: 'delay'; delayMs: number }
  /** The server handles the request at once, and its reply takes `delayMs`. */
  | { type: 'delayReply'; delayMs: number }
  /** A network error before the request reaches the server. */
  | { type: 'fail' }
  /** A network error after the server has handled the request. */
  | { type: 'loseReply' }
  | { type: 'refuse'; code: ErrorCode; message?: string; retryAfterSeconds?: number }
  /** Something other than the server answers with an HTML page. */
  | { type: 'captivePortal'; status?: number };

/** Wraps `fetch`, of the in-memory or the real server, so that any call can be made to go wrong. */
export function createFaultSwitch(
  fetch: Fetch,
  setTimer: (callback: () => void, delayMs: number) => unknown,
) {
  let rules: ((operationId: OperationId) => Fault | undefined)[] = [];
  const calls: OperationId[] = [];
  const waitFor = (delayMs: number) => new Promise<void>((resolve) => setTimer(resolve, delayMs));

  async function applyFault(request: Request, fault: Fault | undefined): Promise<Response> {
    switch (fault?.type) {
      case undefined:
        return fetch(request);
      case 'delay':
        return waitFor(fault.delayMs).then(() => fetch(request));
      case 'delayReply':
        return fetch(request).finally(() => waitFor(fault.delayMs));
      case 'fail':
        throw new TypeError('Network request failed');
      case 'loseReply':
        await fetch(request);
        throw new TypeError('Network request failed');
      case 'refuse': {
        const { code, message = 'The server refused that.', retryAfterSeconds } = fault;
        const headers = retryAfterSeconds
          ? { 'retry-after': String(retryAfterSeconds) }
          : undefined;
        return new Response(JSON.stringify({ code, message }), {
          status: errorStatusByCode[code],
          headers,
        });
      }
      case 'captivePortal':
        return new Response('<h1>Hotel Wi-Fi</h1>', {
          status: fault.status ?? 200,
          headers: { 'content-type': 'text/html' },
        });
    }
  }

  function chooseFault(operationId: OperationId) {
    for (const rule of rules) {
      const fault = rule(operationId);
      if (fault) return fault;
    }
    return undefined;
  }

  return {
    /** Applies `fault` to the next `count` calls of `target`; by default until `clear`. */
    inject(target: OperationId | '*', fault: Fault, count = Infinity) {
      let remainingCount = count;
      rules.push((operationId) => {
        const isTargeted = target === '*' || target === operationId;
        return isTargeted && remainingCount-- > 0 ? fault : undefined;
      });
    },
    addRule: (rule: (typeof rules)[number]) => void rules.push(rule),
    clear() {
      rules = [];
    },
    countCalls: (operationId: OperationId) => calls.filter((id) => id === operationId).length,
    fetch(request: Request) {
      const { operationId } = matchEndpoint(request);
      calls.push(operationId);
      return new Promise<Response>((resolve, reject) => {
        request.signal.addEventListener('abort', () =>
          reject(new Error('The request was aborted.')),
        );
        applyFault(request, chooseFault(operationId)).then(resolve, reject);
      });
    },
  };
}
