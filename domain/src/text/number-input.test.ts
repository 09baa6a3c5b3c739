import { describe, expect, it } from 'vitest';
import { parseNumberInput } from './number-input';

describe('parseNumberInput', () => {
  it.each([
    ['3', 3],
    ['٣', 3],
    ['۴۵', 45],
    ['١٢٫٥', 12.5],
    ['12,5', 12.5],
    ['١٢،٥', 12.5],
    ['12.', 12],
    ['.5', 0.5],
    ['0,250', 0.25],
    ['1.005', 1.005],
    ['1٫250', 1.25],
    ['1٬250', 1250],
    ['1 250', 1250],
    ['1\u00A0250,5', 1250.5],
    ['1,250.50', 1250.5],
    ['1.250,50', 1250.5],
    ['1,250,000', 1250000],
    ['1250,500', 1250.5],
    ['  7 ', 7],
    ['\u200F15\u200E', 15],
    ['-4', -4],
    ['−4', -4],
    ['-0', 0],
    ['007', 7],
  ])('reads %j as %d', (input, value) => {
    expect(parseNumberInput(input)).toEqual({ status: 'valid', value });
  });

  it.each(['1,250', '١،٢٥٠'])('reports both interpretations of %j', (input) => {
    expect(parseNumberInput(input)).toEqual({ status: 'ambiguous', groupedValue: 1250, decimalValue: 1.25 });
  });

  it.each(['abc', '12 ريال', '1 2', '1,25,0', '1.2.3', '1٬25', '1e3', '0x10', 'Infinity', '.', '-', '--1', '1/2'])(
    'rejects %j',
    (input) => {
      expect(parseNumberInput(input)).toEqual({ status: 'invalid' });
    },
  );

  it('rejects a number that overflows', () => {
    expect(parseNumberInput('9'.repeat(400))).toEqual({ status: 'invalid' });
  });

  it.each(['', '  ', '\u200F'])('reports %j as empty', (input) => {
    expect(parseNumberInput(input)).toEqual({ status: 'empty' });
  });
});
