import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, type RequestListener } from 'node:http';

import { listen } from '../../dev/server/listen';

/** Starts a web site on 127.0.0.1 for link previews. Each `add` function returns the new URL. */
export async function startPageServer() {
  const handlers = new Map<string, RequestListener>();
  let connectionCount = 0;
  const server = createServer((request, response) => {
    const handler = handlers.get(request.url!);
    if (handler) handler(request, response);
    else response.writeHead(404).end();
  });
  server.on('connection', () => connectionCount++);
  const origin = `http://127.0.0.1:${await listen(server)}`;

  function addHandler(handler: RequestListener) {
    const path = `/page-${handlers.size}`;
    handlers.set(path, handler);
    return `${origin}${path}`;
  }

  function addResponse(status: number, headers: OutgoingHttpHeaders, body?: string | Buffer) {
    return addHandler((_request, response) => response.writeHead(status, headers).end(body));
  }

  return {
    addHandler,
    addResponse,
    addPage: (body: string | Buffer, contentType = 'text/html') =>
      addResponse(200, { 'content-type': contentType }, body),
    addRedirect: (location: string) => addResponse(302, { location }),
    getConnectionCount: () => connectionCount,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
