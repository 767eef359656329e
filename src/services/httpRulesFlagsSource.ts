import * as v from 'valibot';

import type { RulesFlagsSource } from './types';

const TIMEOUT_MS = 5000;
export const MAX_FLAGS_BYTES = 16 * 1024;

const flagsDocumentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    rulesVersion: v.pipe(v.string(), v.isoDate()),
    disabledSchemeIds: v.array(v.string()),
  }),
);

/** Counts bytes as they arrive, since `Content-Length` may be absent or describe gzipped data. */
async function readLimitedText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const bytes = new Uint8Array(MAX_FLAGS_BYTES);
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > MAX_FLAGS_BYTES) {
      throw new Error(`Flags document exceeds ${MAX_FLAGS_BYTES} bytes`);
    }
    bytes.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
  }
  return new TextDecoder().decode(bytes.subarray(0, byteCount));
}

export function createHttpRulesFlagsSource(url: string): RulesFlagsSource {
  return {
    async fetchFlags() {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(url, {
          headers: { 'Cache-Control': 'no-cache' },
          credentials: 'omit',
          signal: controller.signal,
        });
        if (!response.ok || !response.body) {
          throw new Error(`Flags request returned status ${response.status}`);
        }
        return v.parse(flagsDocumentSchema, await readLimitedText(response.body));
      } catch (error) {
        // Stops the download of a rejected body, which the user would otherwise pay for.
        controller.abort();
        throw error;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
