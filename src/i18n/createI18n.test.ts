import { changeLanguage, createI18n } from './createI18n';

function interpolateTemplate(languageCode, template, values) {
  return createI18n(languageCode).t('missing', { defaultValue: template, ...values });
}

afterEach(() => jest.restoreAllMocks());

test('a new instance translates synchronously', () => {
  expect(createI18n('hi').t('format.yes')).toBe('हाँ');
});

test('an unregistered code selects English', () => {
  expect(createI18n('xx').language).toBe('en');
});

test('changeLanguage switches synchronously', () => {
  const i18n = createI18n('en');
  changeLanguage(i18n, 'ta');
  expect(i18n.t('format.yes')).toBe('ஆம்');
});

test('a language that is not active is not evaluated', () => {
  jest.isolateModules(() => {
    const evaluateTamil = jest.fn(() => ({}));
    jest.doMock('./locales/ta', evaluateTamil);
    jest.requireActual('./index').createI18n('hi');
    jest.dontMock('./locales/ta');
    expect(evaluateTamil).not.toHaveBeenCalled();
  });
});

test.each([
  ['inr', 12345678, '₹1,23,45,678'],
  ['percent', 150, '1.5%'],
  ['number', 130000.5, '1,30,000.5'],
  ['date', '2027-01-10', '10 जनवरी 2027'],
  ['state', 'AS', 'असम'],
])('the %s formatter formats %s', (format, value, expected) => {
  expect(interpolateTemplate('hi', `{{value, ${format}}}`, { value })).toBe(expected);
});

test.each(['{{amount}}', '$t(format.yes)', '<b>x</b> & "y"', '$& $1'])(
  'the value %s stays text',
  (label) => {
    const template = '{{label}} | {{stateCode, state}} | {{date, date}} | {{amount, inr}}';
    const values = { label, stateCode: 'GA', date: '2027-01-10', amount: 5 };
    expect(interpolateTemplate('en', template, values)).toBe(`${label} | Goa | 10 Jan 2027 | ₹5`);
  },
);

describe.each([
  ['with Intl', () => {}],
  ['without Intl.PluralRules', () => jest.replaceProperty(globalThis, 'Intl', {})],
  ['without Intl', () => jest.replaceProperty(globalThis, 'Intl', undefined)],
])('%s', (_, replaceIntl) => {
  test.each([
    ['en', ['0 months', '1 month', '2 months']],
    ['hi', ['0 महीने', '1 महीना', '2 महीने']],
    ['ta', ['0 மாதங்கள்', '1 மாதம்', '2 மாதங்கள்']],
  ])('%s selects plural forms', (code, expected) => {
    // i18next logs an error on each plural when `Intl` is undefined.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    replaceIntl();
    const { t } = createI18n(code);
    expect([0, 1, 2].map((count) => t('format.quantity.months', { count }))).toEqual(expected);
  });
});
