import * as fc from 'fast-check';

import { formatNumber, formatRupees } from '../text/numbers';
import { parseNumberInput } from './parseNumberInput';

describe('a rupee field', () => {
  test.each([
    '300000',
    '3,00,000',
    '300,000',
    '3 00 000',
    '3, 00, 000',
    '₹3,00,000/-',
    'Rs. 300000',
    'Rs.300000',
    'INR 300000',
    '300000 rupees',
    '300000rs',
    'Rs 3,00,000/- only',
    '3,00,000.00',
    '300000.',
    'रु. 300000',
    'ரூ.3,00,000',
    '300000 ரூபாய்',
    '3\u00a000\u00a0000',
    '300\u202f000',
    '\u200e300\u200b000\ufeff',
    '３００，０００',
    '३,००,०००',
    '  300000\n',
    '3 lakh rupees',
    '₹ 3 Lakhs/-',
    '3 lakh rs.',
  ])('reads %j as 300000', (text) => {
    expect(parseNumberInput(text, '₹')).toEqual({ value: 300000 });
  });

  test.each([
    ['3 lakh', 300000],
    ['2.5L', 250000],
    ['2,5 lakh', 250000],
    ['3 lac.', 300000],
    ['50k', 50000],
    ['50 hazar', 50000],
    ['1.2 crore', 12000000],
    ['2cr', 20000000],
    ['2 crs', 20000000],
    ['3 लाख', 300000],
    ['50 हज\u093cार', 50000],
    ['50 ह\u095bार', 50000],
    ['50 हजार', 50000],
    ['2 करोड़', 20000000],
    ['3 லட்சம்', 300000],
    ['50 ஆயிரம்', 50000],
    ['2 க\u0bcbடி', 20000000],
    ['2 க\u0bc7\u0bbeடி', 20000000],
    ['1.1 lakh', 110000],
    ['1.125 lakh', 112500],
    ['.5 lakh', 50000],
    ['1 lakh 20 thousand', 120000],
    ['1 lakh 63 thousand 850 rupees', 163850],
  ])('scales %j to exactly %d', (text, value) => {
    expect(parseNumberInput(text, '₹')).toEqual({ value });
  });

  test.each([
    '2,50',
    '2,5',
    '30,0000',
    '3000,000',
    '1,234,56,789',
    '0,500',
    '3,00,00',
    '300,',
    '3 5',
    '1.500',
    '3.00.000',
    '1.500,50',
    '2,50 lakh',
    '2 lakh 50',
    '2k5',
    '1.5 lakh 20 thousand',
    '1 lakh 200 thousand',
  ])('reports %j as ambiguous', (text) => {
    expect(parseNumberInput(text, '₹')).toEqual({ error: 'ambiguous' });
  });

  test.each([
    '₹',
    'lakh',
    '3 million',
    '$300',
    '3 kW',
    '2 thousand 1 lakh',
    '3 lakh lakh',
    '2-3 lakh',
    '3/-4',
    '3/- 000',
  ])('reports %j as invalid', (text) => {
    expect(parseNumberInput(text, '₹')).toEqual({ error: 'invalid' });
  });

  test('reads back every formatted amount', () => {
    const property = fc.property(fc.nat(), (value) => {
      expect(parseNumberInput(formatRupees(value), '₹')).toEqual({ value });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('a quantity field', () => {
  test.each([
    '2.5',
    '2,5',
    '2,50',
    '२.५',
    '২.৫',
    '੨.੫',
    '૨.૫',
    '୨.୫',
    '௨.௫',
    '౨.౫',
    '೨.೫',
    '൨.൫',
    '۲.۵',
    '２．５',
  ])('reads %j as 2.5', (text) => {
    expect(parseNumberInput(text, 'kW')).toEqual({ value: 2.5 });
  });

  test.each([
    ['3.', 3],
    ['3,', 3],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1.500', 1.5],
    ['0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumberInput(text, 'hectares')).toEqual({ value });
  });

  test.each([
    ['7 kW', 'kW'],
    ['7KW', 'kW'],
    ['7 किलोवाट', 'kW'],
    ['7%', '%'],
    ['7 ha', 'hectares'],
    ['7 years', 'years'],
    ['7 மாதங்கள்', 'months'],
    ['7 acres', 'acre'],
  ])('accepts %j in a field of %s', (text, unit) => {
    expect(parseNumberInput(text, unit)).toEqual({ value: 7 });
  });

  test.each([
    ['2 acres', 'hectares'],
    ['2 ha', 'acre'],
    ['6 months', 'years'],
    ['3k', 'kW'],
    ['₹3', 'kW'],
  ])('rejects %j in a field of %s', (text, unit) => {
    expect(parseNumberInput(text, unit)).toEqual({ error: 'invalid' });
  });

  test.each(['2,500', '2 5'])('reports %j as ambiguous', (text) => {
    expect(parseNumberInput(text, 'kW')).toEqual({ error: 'ambiguous' });
  });

  test('reads back every formatted value below 1000', () => {
    const property = fc.property(fc.nat(9_999_999), (squareMetres) => {
      const value = squareMetres / 10_000;
      expect(parseNumberInput(formatNumber(value), 'hectares')).toEqual({ value });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe.each(['₹', 'kW', undefined])('a field with unit %s', (unit) => {
  test.each([
    '1+2',
    '1e5',
    '-3',
    '−3',
    '2..5',
    '12abc',
    '0x10',
    'Infinity',
    '.',
    ',',
    '2²',
    '1½',
    '1/2',
    '9'.repeat(20),
  ])('reports %j as invalid', (text) => {
    expect(parseNumberInput(text, unit)).toEqual({ error: 'invalid' });
  });

  test.each(['', '  ', '\u00a0\u200b'])('reports %j as empty', (text) => {
    expect(parseNumberInput(text, unit)).toEqual({ error: 'empty' });
  });
});
