import type { AnalyticsEvent, AnalyticsSink } from '../../src/services/types';

interface RecordingAnalyticsSink extends AnalyticsSink {
  /** Every tracked event. `clearQueue` leaves it unchanged. */
  events: AnalyticsEvent[];
  clearQueueCount: number;
}

export function createRecordingAnalyticsSink(): RecordingAnalyticsSink {
  const sink: RecordingAnalyticsSink = {
    events: [],
    clearQueueCount: 0,
    track: (event) => void sink.events.push(event),
    clearQueue: () => void (sink.clearQueueCount += 1),
  };
  return sink;
}
