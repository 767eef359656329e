import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

/**
 * Runs an HTTP server on 127.0.0.1 during each test of the calling file, and replaces jest-expo's
 * `fetch`, which has no network behind it, with Node's. A test assigns `handleRequest`.
 */
export function setUpLoopbackServer() {
  const loopback = { url: '', requests: [], handleRequest: (_response) => undefined, close };
  let server;

  function close() {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  }

  beforeEach(async () => {
    globalThis.fetch = runInThisContext('fetch');
    loopback.requests = [];
    loopback.handleRequest = (response) => response.end();
    server = createServer(async (request, response) => {
      const { method, headers } = request;
      loopback.requests.push({ method, headers, body: await text(request) });
      loopback.handleRequest(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    loopback.url = `http://127.0.0.1:${server.address().port}/`;
  });
  afterEach(close);

  return loopback;
}
