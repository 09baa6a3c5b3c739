import { expect, it } from 'vitest';
import { formatMetrics } from './metrics';

const repeatOutcome = (count, expected, actual) => Array(count).fill({ expected, actual });

it('computes each rate from its own denominator', () => {
  const outcomes = [
    ...repeatOutcome(3, true, true),
    ...repeatOutcome(2, true, false),
    ...repeatOutcome(1, false, true),
    ...repeatOutcome(7, false, false),
  ];
  expect(formatMetrics(outcomes)).toEqual({
    precision: '75.0% (3/4)',
    recall: '60.0% (3/5)',
    falsePositiveRate: '12.5% (1/8)',
  });
});

it('shows a dash for a rate whose denominator is zero', () => {
  expect(formatMetrics(repeatOutcome(2, false, false))).toEqual({
    precision: '-',
    recall: '-',
    falsePositiveRate: '0.0% (0/2)',
  });
});
