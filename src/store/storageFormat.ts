import * as v from 'valibot';

/** The version of every stored value. See docs/storage.md before changing it. */
export const FORMAT_VERSION = 1;

/** Wraps `state` in the envelope that zustand's `persist` uses. */
export function serializeValue(state: unknown): string {
  return JSON.stringify({ state, version: FORMAT_VERSION });
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ state: v.unknown(), version: v.literal(FORMAT_VERSION) }),
);

/** Returns null when `text` is absent, malformed, of another format version or fails `schema`. */
export function parseValue<State>(
  schema: v.GenericSchema<unknown, State>,
  text: string | null,
): State | null {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return null;
  const state = v.safeParse(schema, envelope.output.state);
  return state.success ? state.output : null;
}
