import { once } from 'node:events';

import sampleFlags from '../../docs/flags.sample.json';
import { setUpLoopbackServer } from '../../test/fakes/loopbackServer';
import { createHttpRulesFlagsSource, MAX_FLAGS_BYTES } from './httpRulesFlagsSource';

const server = setUpLoopbackServer();
const fetchFlags = () => createHttpRulesFlagsSource(server.url).fetchFlags();
const SAMPLE_BODY = JSON.stringify(sampleFlags);

function setResponse(body, statusCode = 200) {
  server.handleRequest = (response) => response.writeHead(statusCode).end(body);
}

it('reads the sample document', async () => {
  setResponse(SAMPLE_BODY);
  expect(await fetchFlags()).toEqual(sampleFlags);
});

it('makes one GET without a body', async () => {
  setResponse(SAMPLE_BODY);
  await fetchFlags();
  expect(server.requests).toMatchObject([{ method: 'GET', body: '' }]);
});

it('ignores fields that it does not know', async () => {
  setResponse(JSON.stringify({ ...sampleFlags, comment: 'under review' }));
  expect(await fetchFlags()).toEqual(sampleFlags);
});

it('joins a body that arrives in several chunks', async () => {
  server.handleRequest = (response) => {
    response.write(SAMPLE_BODY.slice(0, 10));
    setTimeout(() => response.end(SAMPLE_BODY.slice(10)), 20);
  };
  expect(await fetchFlags()).toEqual(sampleFlags);
});

it('accepts a body of exactly the size limit', async () => {
  setResponse(SAMPLE_BODY.padEnd(MAX_FLAGS_BYTES));
  expect(await fetchFlags()).toEqual(sampleFlags);
});

it('rejects a body one byte over the size limit', async () => {
  setResponse(SAMPLE_BODY.padEnd(MAX_FLAGS_BYTES + 1));
  await expect(fetchFlags()).rejects.toThrow('exceeds 16384 bytes');
});

it('closes the connection of an oversized body that has not ended', async () => {
  let connectionClosed;
  server.handleRequest = (response) => {
    connectionClosed = once(response, 'close');
    response.write(' '.repeat(MAX_FLAGS_BYTES + 1));
  };
  await expect(fetchFlags()).rejects.toThrow('exceeds');
  await connectionClosed;
});

it.each([
  ['an HTML page', '<!doctype html><title>Sign in to Wi-Fi</title>'],
  ['an empty body', ''],
  ['truncated JSON', SAMPLE_BODY.slice(0, -5)],
  ['a version that is not a date', '{"rulesVersion":"v2","disabledSchemeIds":[]}'],
  ['ids that are not strings', '{"rulesVersion":"2027-01-10","disabledSchemeIds":[1]}'],
  ['a missing list', '{"rulesVersion":"2027-01-10"}'],
])('rejects %s', async (_name, body) => {
  setResponse(body);
  await expect(fetchFlags()).rejects.toMatchObject({ name: 'ValiError' });
});

it('rejects an error status even with a valid body', async () => {
  setResponse(SAMPLE_BODY, 403);
  await expect(fetchFlags()).rejects.toThrow('status 403');
});

it('rejects a refused connection', async () => {
  await server.close();
  await expect(fetchFlags()).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

it.each([
  ['headers', () => undefined],
  ['body', (response) => response.write('{')],
])('times out after 5 seconds of waiting for the %s', async (_name, handleRequest) => {
  server.handleRequest = handleRequest;
  const startTime = Date.now();
  await expect(fetchFlags()).rejects.toMatchObject({ name: 'AbortError' });
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(4990);
});
