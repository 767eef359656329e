import * as v from 'valibot';

import { RULES_VERSION, SCHEMES, STATES } from '.';
import { schemeSchema, stateSchema } from './schema';

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const getIds = (items) => items.map((item) => item.id);

function listSchemaErrors(schema, data) {
  const { issues = [] } = v.safeParse(schema, data);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

/** Returns the distinct values of each key that has more than one. */
function findConflicts(entries) {
  const valuesByKey = new Map();
  for (const [key, value] of entries) {
    valuesByKey.set(key, (valuesByKey.get(key) ?? new Set()).add(JSON.stringify(value)));
  }
  return [...valuesByKey].filter(([, values]) => values.size > 1);
}

test('rulesVersion is an ISO date', () => {
  expect(listSchemaErrors(v.pipe(v.string(), v.isoDate()), RULES_VERSION)).toEqual([]);
});

describe('States', () => {
  test('match the schema', () => {
    expect(listSchemaErrors(v.array(stateSchema), STATES)).toEqual([]);
  });

  test('are 28 States and 8 Union Territories', () => {
    expect(STATES.filter((state) => !state.isUT)).toHaveLength(28);
    expect(STATES.filter((state) => state.isUT)).toHaveLength(8);
  });

  test.each(['code', 'name'])('have a unique %s', (field) => {
    expect(findDuplicates(STATES.map((state) => state[field]))).toEqual([]);
  });
});

describe('across schemes', () => {
  test.each(['id', 'name'])('each %s is unique', (field) => {
    expect(findDuplicates(SCHEMES.map((scheme) => scheme[field]))).toEqual([]);
  });

  test('a shared input key has one label, type, unit, range and list of options', () => {
    const entries = SCHEMES.flatMap((scheme) => scheme.inputs).map(
      ({ key, label, type, unit, min, max, step, options }) => [
        key,
        { label, type, unit, min, max, step, options },
      ],
    );

    expect(findConflicts(entries)).toEqual([]);
  });

  test('a shared document id has one text', () => {
    const documents = SCHEMES.flatMap((scheme) => scheme.documents);

    expect(findConflicts(documents.map(({ id, text }) => [id, text]))).toEqual([]);
  });

  test('a shared document text has one id', () => {
    const documents = SCHEMES.flatMap((scheme) => scheme.documents);

    expect(findConflicts(documents.map(({ id, text }) => [text, id]))).toEqual([]);
  });
});

describe.each(SCHEMES)('$id', (scheme) => {
  test('matches the schema', () => {
    expect(listSchemaErrors(schemeSchema, scheme)).toEqual([]);
  });

  test('has unique ids within each list', () => {
    const { inputs, documents, exclusions, officialChecks, stateGroups, references } = scheme;
    const idLists = [
      inputs.map((input) => input.key),
      ...inputs.map(({ options = [] }) => options.map((option) => option.value)),
      ...[documents, exclusions, officialChecks, stateGroups, references].map(getIds),
    ];

    expect(idLists.flatMap(findDuplicates)).toEqual([]);
  });

  test('is incompatible with exactly the other schemes that name it', () => {
    const namingSchemes = SCHEMES.filter(
      (other) => other !== scheme && other.incompatibleSchemeIds.includes(scheme.id),
    );

    expect([...scheme.incompatibleSchemeIds].sort()).toEqual(getIds(namingSchemes).sort());
  });

  test('has integer basis points and rupees', () => {
    const fractionalParams = Object.entries(scheme.params).filter(
      ([name, value]) => /(Bps|Inr)$/.test(name) && !Number.isInteger(value),
    );

    expect(fractionalParams).toEqual([]);
  });

  test('covers each parameter and date with exactly one reference', () => {
    const expectedNames = [
      ...Object.keys(scheme.params),
      ...Object.keys(scheme.dates ?? {}),
      ...(scheme.approvedUntil ? ['approvedUntil'] : []),
    ];

    expect(scheme.references.flatMap(({ params }) => params).sort()).toEqual(expectedNames.sort());
  });

  test('has no reference checked after rulesVersion', () => {
    expect(scheme.references.filter(({ checkedOn }) => checkedOn > RULES_VERSION)).toEqual([]);
  });

  test('gives each input the fields of its type', () => {
    const isComplete = {
      number: ({ min, max, unit, required, assumedParam }) =>
        min < max && unit !== undefined && required === (assumedParam === undefined),
      select: ({ options, required }) => required && options?.length > 1,
      boolean: ({ defaultValue, required }) => required && defaultValue !== undefined,
    };

    expect(scheme.inputs.filter((input) => !isComplete[input.type](input))).toEqual([]);
  });
});
