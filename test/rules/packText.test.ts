import { getPlaceholderNames, getStateNotes } from '../../src/engine';
import { SCHEMES, STATES } from '../../src/rules';
import { listSchemeTexts, listStaticPlaceholders } from './packText';

const PLACEHOLDER = /{{(\w+), (inr|percent|number|date|state)}}/g;
/** Paths whose text is a name, in which a digit is not a rule's value. */
const NAME_PATH = /^(officialName|shortName|keywords|references|inputs\.pumpHorsepower\.options)\b/;
const SCHOOL_CLASS = /Class \d+|Classes \d+ to \d+/g;
/** i18next reads these keys of the values object as options. */
const RESERVED_NAMES = ['count', 'context', 'lng'];

/** Returns the names that the engine supplies to the text at `path`, besides the scheme's own. */
function getSuppliedNames(scheme, path) {
  const [section, stateCode, field] = path.split('.');
  if (field === 'topUpNote' && scheme.stateRules[stateCode].topUp.validUntil) {
    return ['stateCode', 'validUntil'];
  }
  return section === 'stateRules' || section === 'stateGroups' ? ['stateCode'] : [];
}

describe.each(SCHEMES)('$id', (scheme) => {
  const texts = listSchemeTexts(scheme);

  test('has no digit outside a placeholder or a name', () => {
    const textsWithDigits = texts
      .filter(({ path }) => !NAME_PATH.test(path))
      .filter(({ text }) => /\d/.test(text.replace(PLACEHOLDER, '').replace(SCHOOL_CLASS, '')));

    expect(textsWithDigits).toEqual([]);
  });

  test('writes each placeholder as a name and a known format', () => {
    expect(texts.filter(({ text }) => /[{}]/.test(text.replace(PLACEHOLDER, '')))).toEqual([]);
  });

  test('formats each Inr placeholder as inr and each Bps placeholder as percent', () => {
    const mismatches = texts
      .flatMap(({ text }) => [...text.matchAll(PLACEHOLDER)])
      .filter(
        ([, name, format]) =>
          name.endsWith('Inr') !== (format === 'inr') ||
          name.endsWith('Bps') !== (format === 'percent'),
      );

    expect(mismatches.map(([placeholder]) => placeholder)).toEqual([]);
  });

  test('uses no placeholder name that i18next reserves', () => {
    const names = texts.flatMap(({ text }) => getPlaceholderNames(text));

    expect(names.filter((name) => RESERVED_NAMES.includes(name))).toEqual([]);
  });

  test('has a value for each placeholder outside messages', () => {
    const values = { ...scheme.params, ...scheme.dates };
    const unresolvedPlaceholders = listStaticPlaceholders(scheme).filter(
      ({ path, name }) => !(name in values) && !getSuppliedNames(scheme, path).includes(name),
    );

    expect(unresolvedPlaceholders).toEqual([]);
  });
});

test.each(SCHEMES.filter((scheme) => scheme.stateDependent))(
  '$id has a note for each of the 36 States',
  (scheme) => {
    expect(STATES.filter((state) => getStateNotes(scheme, state).length === 0)).toEqual([]);
  },
);
