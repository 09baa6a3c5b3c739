import { expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { listAuditChanges, truncateAuditChange } from './audit-changes';

const truncateTexts = (before, after) => truncateAuditChange({ field: 'businessInfo', before, after });
const LINES = Array.from({ length: 100 }, (_, index) => `line ${index}`).join('\n');

it('lists changed fields only, and distinguishes 0 and false from no value', () => {
  expect(listAuditChanges({ name: 'عود' }, { name: 'عود', unit: '', price: 0, available: false })).toEqual([
    { field: 'price', before: null, after: 0 },
    { field: 'available', before: null, after: false },
  ]);
});

it('keeps the changed lines of a long text', () => {
  expect(truncateTexts(`a\n${LINES}\nb`, `${LINES}\nc`)).toMatchObject({ before: 'a\nb', after: 'c' });
  expect(truncateTexts(LINES, `${LINES}\nc`)).toMatchObject({ before: null, after: 'c' });
});

it('shows a difference at the end of a long line, without splitting a surrogate pair', () => {
  const [prefix, context] = ['🌹'.repeat(500), `…${'🌹'.repeat(40)}`];
  expect(truncateTexts(`${prefix}5`, `${prefix}7`)).toMatchObject({ before: `${context}5`, after: `${context}7` });
  expect(truncateTexts(prefix, `${prefix}7`)).toMatchObject({ before: context, after: `${context}7` });
});

it('shows reordered lines within auditTextLength', () => {
  const { before, after } = truncateTexts(`a\n${LINES}`, `${LINES}\na`);
  expect(before).not.toBe(after);
  expect(after).toHaveLength(LIMITS.auditTextLength + 1);
});
