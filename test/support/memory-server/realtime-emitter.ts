import type { RealtimeEvent } from '@wayword/contract/event';

import type { Socket, SocketHandlers } from '../../../apps/mobile/src/lib/adapters';

/** Runs `callback` after the current call, as a real socket would, and without a timer. */
function defer(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** The in-memory version of the /events socket. */
export function createRealtimeEmitter(authenticate: (accessToken: string) => string | undefined) {
  const userIdsByConnection = new Map<SocketHandlers, string>();

  function closeConnection(handlers: SocketHandlers) {
    userIdsByConnection.delete(handlers);
    defer(handlers.onClose);
  }

  return {
    openSocket(_url: string, handlers: SocketHandlers): Socket {
      defer(handlers.onOpen);
      return {
        send(text) {
          const userId = authenticate(JSON.parse(text).token);
          if (!userId) return closeConnection(handlers);
          userIdsByConnection.set(handlers, userId);
          defer(() => handlers.onMessage(JSON.stringify({ type: 'ready' })));
        },
        close: () => closeConnection(handlers),
      };
    },
    emit(userIds: Iterable<string>, event: RealtimeEvent) {
      const recipientIds = new Set(userIds);
      for (const [handlers, userId] of userIdsByConnection) {
        if (recipientIds.has(userId)) defer(() => handlers.onMessage(JSON.stringify(event)));
      }
    },
    closeAll() {
      for (const handlers of userIdsByConnection.keys()) closeConnection(handlers);
    },
  };
}
