// Requests every link of the rules pack. It depends on other people's servers, so CI skips it.
import { SCHEMES } from '../src/rules';
import { findBrokenLinks } from './findBrokenLinks';

const TIMEOUT_MS = 20_000;

async function checkLinks() {
  console.log(`Checking the links of ${SCHEMES.length} schemes`);
  const brokenLinks = await findBrokenLinks(SCHEMES, TIMEOUT_MS);
  for (const { url, reason, schemeIds } of brokenLinks) {
    console.error(`${url}\n  ${reason} (${schemeIds.join(', ')})`);
  }
  console.log(`Broken links: ${brokenLinks.length}`);
  process.exitCode = brokenLinks.length > 0 ? 1 : 0;
}

void checkLinks();
