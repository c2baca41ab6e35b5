import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { listen } from '../../dev/server/listen';

/** Forwards a loopback port to the service at `targetUrl`, and can simulate its outage. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isDisconnected = false;

  function pipeSocket(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = createServer((client) => {
    if (isDisconnected) return void client.destroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    pipeSocket(client, upstream);
    pipeSocket(upstream, client);
  });
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${await listen(server)}`;

  function disconnect() {
    isDisconnected = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: url.href,
    disconnect,
    restore() {
      isDisconnected = false;
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
