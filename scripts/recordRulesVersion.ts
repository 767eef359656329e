// Appends the pack's version and checksum to recordedRulesVersions.json.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { RULES_VERSION, SCHEMES, STATES } from '../src/rules';
import history from './recordedRulesVersions.json';
import { appendRulesVersion, computeRulesChecksum } from './rulesHistory';

const checksum = computeRulesChecksum(SCHEMES, STATES);
writeFileSync(
  path.join(__dirname, 'recordedRulesVersions.json'),
  `${JSON.stringify(appendRulesVersion(history, RULES_VERSION, checksum), null, 2)}\n`,
);
console.log(`Recorded rulesVersion ${RULES_VERSION} with checksum ${checksum}`);
