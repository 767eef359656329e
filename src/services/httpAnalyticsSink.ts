import type { AnalyticsEvent, AnalyticsSink } from './types';

export const MAX_BATCH_SIZE = 20;
const DEFAULT_TIMING = { batchDelayMs: 10_000, retryDelayMs: 10_000, timeoutMs: 10_000 };

/** Posts events in batches. The queue is in memory, and a batch that fails twice is dropped. */
export function createHttpAnalyticsSink(url: string, timing = DEFAULT_TIMING): AnalyticsSink {
  let queuedEvents: AnalyticsEvent[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  // `clearQueue` aborts this controller, which cancels each request in flight and each retry.
  let queueController = new AbortController();

  async function postBatch(events: AnalyticsEvent[], queueSignal: AbortSignal): Promise<boolean> {
    const requestController = new AbortController();
    const abortRequest = () => requestController.abort();
    const timer = setTimeout(abortRequest, timing.timeoutMs);
    queueSignal.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ events }),
        credentials: 'omit',
        signal: requestController.signal,
      });
      return response.ok;
    } catch {
      return false;
    } finally {
      clearTimeout(timer);
      queueSignal.removeEventListener('abort', abortRequest);
    }
  }

  function takeQueuedEvents(): AnalyticsEvent[] {
    const events = queuedEvents;
    queuedEvents = [];
    clearTimeout(batchTimer);
    batchTimer = undefined;
    return events;
  }

  async function flushQueue() {
    const events = takeQueuedEvents();
    const { signal } = queueController;
    if (await postBatch(events, signal)) return;
    await new Promise((resolve) => setTimeout(resolve, timing.retryDelayMs));
    if (!signal.aborted) await postBatch(events, signal);
  }

  return {
    // The fields are copied by name, so that no other property can reach the network.
    track({ name, schemeId, category, stateCode }) {
      queuedEvents.push({ name, schemeId, category, stateCode });
      if (queuedEvents.length >= MAX_BATCH_SIZE) void flushQueue();
      else batchTimer ??= setTimeout(flushQueue, timing.batchDelayMs);
    },
    clearQueue() {
      takeQueuedEvents();
      queueController.abort();
      queueController = new AbortController();
    },
  };
}
