import type { Scheme } from '../src/rules';

type LinkedScheme = Pick<Scheme, 'id' | 'sourceUrl' | 'applyUrl' | 'references'>;

interface BrokenLink {
  url: string;
  reason: string;
  schemeIds: string[];
}

function getSchemeUrls(scheme: LinkedScheme): string[] {
  const referenceUrls = scheme.references.flatMap((reference) => reference.url ?? []);
  return [scheme.sourceUrl, scheme.applyUrl, ...referenceUrls];
}

/** Returns null when `url` responds with a success status, after any redirects. */
async function getFailureReason(url: string, timeoutMs: number): Promise<string | null> {
  try {
    // GET, because some servers reject HEAD for pages that exist.
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    await response.body?.cancel();
    return response.ok ? null : `HTTP ${response.status}`;
  } catch (error) {
    // fetch puts DNS, connection and certificate errors in `cause`.
    return String((error as Error).cause ?? error);
  }
}

/** Requests each distinct URL of `schemes` once, one at a time. */
export async function findBrokenLinks(schemes: readonly LinkedScheme[], timeoutMs: number) {
  const brokenLinks: BrokenLink[] = [];
  for (const url of new Set(schemes.flatMap(getSchemeUrls))) {
    const reason = await getFailureReason(url, timeoutMs);
    if (reason === null) continue;
    const linkingSchemes = schemes.filter((scheme) => getSchemeUrls(scheme).includes(url));
    brokenLinks.push({ url, reason, schemeIds: linkingSchemes.map((scheme) => scheme.id) });
  }
  return brokenLinks;
}
