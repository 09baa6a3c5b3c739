import { expect, it } from 'vitest';
import { countSequentialRpcs } from './rpc-log';

it.each([
  ['no RPC', '', 0],
  ['consecutive RPCs', '0-1 1-2 5-6', 3],
  ['concurrent RPCs', '0-4 1-3 2-5', 1],
  ['a sequence that overlaps one long RPC', '0-9 1-2 3-4 10-11', 3],
])('countSequentialRpcs counts %s', (_description, intervals, expectedCount) => {
  const rpcs = [...intervals.matchAll(/(\d+)-(\d+)/g)].map(([, start, end]) => ({ startTime: +start, endTime: +end }));
  expect(countSequentialRpcs(rpcs)).toBe(expectedCount);
});
