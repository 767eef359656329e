import * as v from 'valibot';

const flag = v.optional(v.pipe(v.picklist(['true', 'false']), v.parseBoolean()));
const count = v.optional(v.pipe(v.string(), v.toNumber(), v.minValue(0)));
const list = v.optional(
  v.pipe(
    v.string(),
    v.transform((text) => text.split(',')),
  ),
);

/** What storage holds at launch. Any of these replaces all that is stored. */
const seedEntries = {
  language: v.optional(v.string()),
  stateCode: v.optional(v.string()),
  isOnboarded: flag,
  /** Stores the estimates of sampleData.ts. */
  hasSampleEstimates: flag,
};

const scenarioSchema = v.object({
  ...seedEntries,
  disabledSchemeIds: list,
  /** The remote rules version is newer than the bundled pack's. */
  hasNewerRules: flag,
  hasFailingReads: flag,
  hasFailingWrites: flag,
  /** Reading the app version throws, so opening Settings fails to render. */
  hasRenderError: flag,
  hasNoVoice: flag,
  isOffline: flag,
  /** The phone's text size setting: 2 is 200%. */
  fontScale: count,
});

/** A situation to launch the app in, such as `?isOnboarded=true&language=hi&fontScale=2`. */
export type Scenario = v.InferOutput<typeof scenarioSchema>;

export const SEED_KEYS = Object.keys(seedEntries) as (keyof typeof seedEntries)[];

export function parseScenario(searchParams: URLSearchParams): Scenario {
  return v.parse(scenarioSchema, Object.fromEntries(searchParams));
}
