import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';

import { findBrokenLinks } from './findBrokenLinks';

const TIMEOUT_MS = 10_000;

// The script runs in Node, so restore the globals that jest-expo replaces with React Native's.
Object.assign(globalThis, runInThisContext('({ fetch, AbortSignal })'));

let server;
let origin;
let requestedPaths;

beforeEach(async () => {
  requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    if (request.url === '/ok') response.writeHead(200).end();
    else if (request.url === '/moved') response.writeHead(301, { Location: '/ok' }).end();
    else if (request.url === '/reset') request.socket.destroy();
    else if (request.url !== '/unresponsive') response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function createScheme(id, { source = '/ok', apply = '/ok', reference = '/ok' } = {}) {
  return {
    id,
    sourceUrl: origin + source,
    applyUrl: origin + apply,
    references: [{ url: origin + reference }, { title: 'A reference without a URL' }],
  };
}

test.each(['source', 'apply', 'reference'])('reports a missing %s page', async (linkName) => {
  const scheme = createScheme('solar', { [linkName]: '/missing' });

  expect(await findBrokenLinks([scheme], TIMEOUT_MS)).toEqual([
    { url: `${origin}/missing`, reason: 'HTTP 404', schemeIds: ['solar'] },
  ]);
});

test('accepts a redirect to a page that exists', async () => {
  const scheme = createScheme('solar', { source: '/moved' });

  expect(await findBrokenLinks([scheme], TIMEOUT_MS)).toEqual([]);
});

test('requests a shared URL once', async () => {
  await findBrokenLinks([createScheme('solar'), createScheme('housing')], TIMEOUT_MS);

  expect(requestedPaths).toEqual(['/ok']);
});

test('reports a server that exceeds the timeout', async () => {
  const [brokenLink] = await findBrokenLinks(
    [createScheme('solar', { source: '/unresponsive' })],
    100,
  );

  expect(brokenLink.reason).toMatch(/TimeoutError/);
});

test('reports the cause of a connection error', async () => {
  const scheme = createScheme('solar', { source: '/reset' });

  const [brokenLink] = await findBrokenLinks([scheme], TIMEOUT_MS);

  expect(brokenLink.reason).toMatch(/other side closed/);
});
