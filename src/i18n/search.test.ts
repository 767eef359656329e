import { SCHEMES, STATES } from '../rules';
import { LANGUAGES, matchesState, searchSchemes } from './index';

function searchSchemeIds(query) {
  return searchSchemes(query).map(({ id }) => id);
}

function searchStateCodes(query) {
  return STATES.filter((state) => matchesState(state, query)).map(({ code }) => code);
}

describe('searchSchemes', () => {
  test.each([
    ['pmkisan', 'farmer-income-support'],
    ['PM-Kisan', 'farmer-income-support'],
    ['p m kisan', 'farmer-income-support'],
    ['kisan samman nidhi yojana', 'farmer-income-support'],
    ['kcc', 'crop-loan-interest'],
    ['card credit kisan', 'crop-loan-interest'],
    ['creditcard', 'crop-loan-interest'],
    ['bijli', 'rooftop-solar'],
    ['beejlee', 'rooftop-solar'],
    ['bijli yoj', 'rooftop-solar'],
    ['fasal bima', 'crop-insurance'],
    ['फसल बीमा', 'crop-insurance'],
    ['फ़सल बिमा योजना', 'crop-insurance'],
    ['பயிர் காப்பீடு', 'crop-insurance'],
    ['solar panels', 'rooftop-solar'],
    ['ghar', 'rural-housing'],
    ['rehri', 'street-vendor-loan'],
    ['silai', 'artisan-support'],
    ['scheme for tailor', 'artisan-support'],
    ['solar pump', 'solar-pump'],
    ['pmay-u', 'urban-housing'],
  ])('ranks first for %j: %s', (query, schemeId) => {
    expect(searchSchemeIds(query)[0]).toBe(schemeId);
  });

  test.each(['awas', 'aawas', 'aavaas', 'ghar', 'आवास'])(
    '%j finds both housing schemes',
    (query) => {
      expect(searchSchemeIds(query)).toEqual(
        expect.arrayContaining(['rural-housing', 'urban-housing']),
      );
    },
  );

  test('a short query does not match inside or across words', () => {
    expect(searchSchemeIds('ops')).toEqual([]);
  });

  test('a filler word adds no scheme', () => {
    expect(searchSchemeIds('kcc yojana')).toEqual(['crop-loan-interest']);
  });

  test.each(['', ' - ', 'zzzz', 'solar zzzz', '.*('])('%j finds nothing', (query) => {
    expect(searchSchemes(query)).toEqual([]);
  });

  test.each(LANGUAGES)('each $code name ranks its scheme first', ({ loadResources }) => {
    const { pack } = loadResources();
    const firstIds = SCHEMES.map(({ id }) => searchSchemeIds(pack[id].name)[0]);
    expect(firstIds).toEqual(SCHEMES.map(({ id }) => id));
  });

  test('every prefix of a name finds its scheme', () => {
    const missedPrefixes = SCHEMES.flatMap(({ id, name }) =>
      Array.from(name, (_, index) => name.slice(0, index + 1)).filter(
        (prefix) => !searchSchemeIds(prefix).includes(id),
      ),
    );
    expect(missedPrefixes).toEqual([]);
  });
});

describe('matchesState', () => {
  test.each([
    ['Orissa', ['OD']],
    ['Kerala', ['KL']],
    ['UP', ['UP']],
    ['m.p.', ['MP']],
    ['tamilnadu', ['TN']],
    ['J&K', ['JK']],
    ['Jammu & Kashmir', ['JK']],
    ['bengal', ['WB']],
    ['बिहार', ['BR']],
    ['தமிழ்நாடு', ['TN']],
    ['zzz', []],
  ])('%j matches %j', (query, expected) => {
    expect(searchStateCodes(query)).toEqual(expected);
  });

  test('a blank query matches every State', () => {
    expect(searchStateCodes(' ')).toHaveLength(36);
  });
});
