import { getPlaceholderNames } from '../../src/engine';
import { extractSchemeText, type Scheme } from '../../src/rules';

/** Returns each string in the tree `node` with its dot-separated path. */
export function flattenText(node: unknown, path: string[] = []): { path: string; text: string }[] {
  if (typeof node === 'string') return [{ path: path.join('.'), text: node }];
  return Object.entries(node ?? {}).flatMap(([key, child]) => flattenText(child, [...path, key]));
}

/** Returns each English text of `scheme` with its path in the tree of `extractSchemeText`. */
export function listSchemeTexts(scheme: Scheme) {
  return flattenText(extractSchemeText(scheme));
}

/** Returns the placeholders outside `messages`, which no formula supplies values for. */
export function listStaticPlaceholders(scheme: Scheme) {
  return listSchemeTexts(scheme)
    .filter(({ path }) => !path.startsWith('messages.'))
    .flatMap(({ path, text }) => getPlaceholderNames(text).map((name) => ({ path, name })));
}
