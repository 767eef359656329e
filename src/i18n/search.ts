import { SCHEMES, type Scheme, type State } from '../rules';
import { splitSearchWords } from '../text/searchText';
import { LANGUAGES } from './languages';
import { createPhraseIndex, getSpellings, scoreTerm, type PhraseIndex } from './searchIndex';

interface SchemeEntry {
  scheme: Scheme;
  names: PhraseIndex;
  keywords: PhraseIndex;
}

interface SchemeIndex {
  entries: SchemeEntry[];
  fillerWords: string[];
}

/** Ranks a match in a name above the same kind of match in a keyword. */
const NAME_WEIGHT = 1.3;

let schemeIndex: SchemeIndex | undefined;
const phraseIndexByStateCode = new Map<string, PhraseIndex>();

function loadAllResources() {
  return LANGUAGES.map((language) => language.loadResources());
}

function createSchemeIndex(): SchemeIndex {
  const resources = loadAllResources();
  const entries = SCHEMES.map((scheme) => {
    const texts = resources.flatMap(({ pack }) => pack[scheme.id] ?? []);
    const names = texts.flatMap((text) => [text.name, text.officialName, text.shortName]);
    const keywords = texts.flatMap((text) => text.keywords);
    return {
      scheme,
      names: createPhraseIndex(names),
      keywords: createPhraseIndex(keywords),
    };
  });
  const fillerWords = resources
    .flatMap(({ format }) => format.fillerKeywords)
    .flatMap(splitSearchWords);
  return { entries, fillerWords };
}

/** Builds the index on the first call. A search field calls it on focus, ahead of any keystroke. */
export function loadSchemeIndex(): SchemeIndex {
  schemeIndex ??= createSchemeIndex();
  return schemeIndex;
}

/** The last word may be incomplete, so the start of a filler word counts as filler there. */
function removeFillerWords(words: string[], fillerWords: string[]): string[] {
  const contentWords = words.filter((word, index) => {
    const isLast = index === words.length - 1;
    return !fillerWords.some((filler) => (isLast ? filler.startsWith(word) : filler === word));
  });
  return contentWords.length > 0 ? contentWords : words.slice(0, 1);
}

function scoreEntry({ names, keywords }: SchemeEntry, spellings: string[]): number {
  return scoreTerm(names, spellings) * NAME_WEIGHT + scoreTerm(keywords, spellings);
}

/**
 * Returns the schemes that match `query` in any language, best first. A blank query has none.
 * `skipsUnknownWords` ignores each word that no scheme has, such as "list" or "2027".
 */
export function searchSchemes(query: string, { skipsUnknownWords = false } = {}): Scheme[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];
  const { entries, fillerWords } = loadSchemeIndex();
  const contentWords = removeFillerWords(words, fillerWords);
  const spellingsByWord = words.map(getSpellings);
  const joinedSpellings = getSpellings(words.join(''));
  const scoredEntries = entries.map((entry) => ({
    scheme: entry.scheme,
    wordScores: spellingsByWord.map((spellings) => scoreEntry(entry, spellings)),
    joinedScore: scoreEntry(entry, joinedSpellings) * words.length,
  }));
  const isSkipped = (index: number) =>
    skipsUnknownWords && !scoredEntries.some(({ wordScores }) => wordScores[index]);
  const requiredIndexes = words.flatMap((word, index) =>
    contentWords.includes(word) && !isSkipped(index) ? index : [],
  );

  return scoredEntries
    .map(({ scheme, wordScores, joinedScore }) => {
      const isMatch =
        requiredIndexes.length > 0 && requiredIndexes.every((index) => wordScores[index]);
      const wordScore = isMatch ? wordScores.reduce((total, score) => total + score) : 0;
      return { scheme, score: wordScore + joinedScore };
    })
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ scheme }) => scheme);
}

function getStateIndex({ code, aliases }: State): PhraseIndex {
  let index = phraseIndexByStateCode.get(code);
  if (!index) {
    const names = loadAllResources().flatMap(({ states }) => states[code] ?? []);
    index = createPhraseIndex([...names, ...aliases]);
    phraseIndexByStateCode.set(code, index);
  }
  return index;
}

function removeConjunctions(words: string[]): string[] {
  return words.filter((word) => word !== 'and');
}

function matchesAbbreviation(state: State, words: string[]): boolean {
  const abbreviation = removeConjunctions(words).join('');
  const initials = removeConjunctions(splitSearchWords(state.name)).map((word) => word.charAt(0));
  return abbreviation === state.code.toLowerCase() || abbreviation === initials.join('');
}

/** Matches the State's name in any language, aliases, code and initials. A blank query matches. */
export function matchesState(state: State, query: string): boolean {
  const words = splitSearchWords(query);
  if (words.length === 0 || matchesAbbreviation(state, words)) return true;
  const index = getStateIndex(state);
  const matchesTerm = (term: string) => scoreTerm(index, getSpellings(term)) > 0;
  return matchesTerm(words.join('')) || words.every(matchesTerm);
}
