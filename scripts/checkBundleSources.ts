// Usage: checkBundleSources.ts <exportDirectory>
// Fails if a production bundle contains development or test code.
import assert from 'node:assert/strict';

import { readProductionExport } from './productionExport';

const NON_PRODUCTION_PATH = /^\/(dev|e2e|scripts|test)\/|^\/src\/.*\.(test|perf)\.tsx?$/;

const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of ['android', 'ios'] as const) {
  const { sources } = readProductionExport(exportDirectory, platform).sourceMap;
  // The pattern would match nothing if the source map's path format changed.
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_PATH.test(source ?? '')),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, all of them production code`);
}
