import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { setUpLoopbackServer } from '../../test/fakes/loopbackServer';
import { createHttpAnalyticsSink, MAX_BATCH_SIZE } from './httpAnalyticsSink';

const EVENT = {
  name: 'estimate_run',
  schemeId: 'rooftop-solar',
  category: 'solar',
  stateCode: 'UP',
};
const DELAY_MS = 20;
/** Long enough for a batch delay and several retry delays to pass. */
const SETTLE_MS = 300;

const server = setUpLoopbackServer();
const getBatches = () => server.requests.map(({ body }) => JSON.parse(body).events);

function createSink(timing = {}) {
  const defaults = { batchDelayMs: DELAY_MS, retryDelayMs: DELAY_MS, timeoutMs: 30_000 };
  return createHttpAnalyticsSink(server.url, { ...defaults, ...timing });
}

async function waitForRequests(requestCount) {
  while (server.requests.length < requestCount) await sleep(5);
}

it('posts the events of one interval as one JSON batch', async () => {
  const sink = createSink();
  sink.track(EVENT);
  sink.track({ ...EVENT, stateCode: null });
  await waitForRequests(1);
  expect(server.requests).toMatchObject([
    { method: 'POST', headers: { 'content-type': 'application/json' } },
  ]);
  expect(getBatches()).toEqual([[EVENT, { ...EVENT, stateCode: null }]]);
});

it('sends nothing but the event name and its three fields', async () => {
  createSink().track({ ...EVENT, installId: 'abc', label: 'Uncle farm', amountInr: 60000 });
  await waitForRequests(1);
  expect(JSON.parse(server.requests[0].body)).toEqual({ events: [EVENT] });
});

it('posts a full batch without waiting for the interval', async () => {
  const sink = createSink({ batchDelayMs: 3_600_000 });
  for (let index = 0; index < MAX_BATCH_SIZE; index++) sink.track(EVENT);
  await waitForRequests(1);
  expect(getBatches()[0]).toHaveLength(MAX_BATCH_SIZE);
});

it('does not resend an accepted batch', async () => {
  createSink().track(EVENT);
  await waitForRequests(1);
  await sleep(SETTLE_MS);
  expect(getBatches()).toEqual([[EVENT]]);
});

it.each([
  ['an error status', (response) => response.writeHead(500).end()],
  ['a reset connection', (response) => response.destroy()],
])('retries once after %s, then drops the batch', async (_name, handleRequest) => {
  server.handleRequest = handleRequest;
  createSink().track(EVENT);
  await waitForRequests(2);
  await sleep(SETTLE_MS);
  expect(getBatches()).toEqual([[EVENT], [EVENT]]);
});

it('retries after a timeout', async () => {
  server.handleRequest = (response) => server.requests.length > 1 && response.end();
  createSink({ timeoutMs: 2000 }).track(EVENT);
  await waitForRequests(2);
  expect(getBatches()).toEqual([[EVENT], [EVENT]]);
});

describe('clearQueue', () => {
  it('drops the queued events and sends only later ones', async () => {
    const sink = createSink();
    sink.track(EVENT);
    sink.clearQueue();
    sink.track({ ...EVENT, stateCode: 'TN' });
    await waitForRequests(1);
    expect(getBatches()).toEqual([[{ ...EVENT, stateCode: 'TN' }]]);
  });

  it('cancels a pending retry', async () => {
    server.handleRequest = (response) => response.writeHead(500).end();
    const sink = createSink({ retryDelayMs: 1000 });
    sink.track(EVENT);
    await waitForRequests(1);
    await sleep(50);
    sink.clearQueue();
    await sleep(1000 + SETTLE_MS);
    expect(server.requests).toHaveLength(1);
  });

  it('aborts a request in flight and does not retry it', async () => {
    const sink = createSink({ timeoutMs: 3_600_000 });
    const pendingResponse = new Promise((resolve) => (server.handleRequest = resolve));
    sink.track(EVENT);
    const connectionClosed = once(await pendingResponse, 'close');
    sink.clearQueue();
    await connectionClosed;
    await sleep(SETTLE_MS);
    expect(server.requests).toHaveLength(1);
  });
});
