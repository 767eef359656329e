import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { removeInvisibleCharacters } from '../engine/characters';

export { countGraphemes };

/** In grapheme clusters, so that an emoji or a conjunct counts once. */
export const MAX_LABEL_LENGTH = 40;

const LINE_BREAKS_AND_TABS = /\r\n|[\n\r\t\v\f\u0085\u2028\u2029]/g;

/** Limits text while it is typed. It keeps outer spaces, since the next word may follow. */
export function limitLabelInput(text: string): string {
  const singleLine = text.replace(LINE_BREAKS_AND_TABS, ' ');
  if (singleLine.length <= MAX_LABEL_LENGTH) return singleLine;
  return Array.from(splitGraphemes(singleLine)).slice(0, MAX_LABEL_LENGTH).join('');
}

/** Returns the label to store, or null when `text` has no visible character. */
export function normalizeLabel(text: string): string | null {
  const label = limitLabelInput(text.trim()).trim();
  return getPersonKey(label) === '' ? null : label;
}

/** Returns one key for labels that differ only in case, spaces or Unicode normal form. */
export function getPersonKey(label: string): string {
  return removeInvisibleCharacters(label).replace(/\s/g, '').normalize('NFC').toLowerCase();
}
