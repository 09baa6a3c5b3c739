import { expect, it } from 'vitest';
import { mergeEdits } from './merge-edits';

function mergeField([base, edited, stored], { rule = {}, ...options } = {}) {
  const versions = { base: { field: base }, edited: { field: edited }, stored: { field: stored } };
  const { updates, conflictNames } = mergeEdits(versions, { rules: { field: rule }, ...options });
  return [{ ...versions.edited, ...updates }.field, conflictNames.length > 0];
}

it.each([
  ['only the user', ['a', 'b', 'a'], ['b', false]],
  ['only a colleague', ['a', 'a', 'c'], ['c', false]],
  ['both, equally', ['a', 'b', 'b'], ['b', false]],
  ['both, differently', ['a', 'b', 'c'], ['b', true]],
])('merges a field changed by %s', (_name, versions, expected) => {
  expect(mergeField(versions)).toEqual(expected);
});

it('merges permissions one by one', () => {
  const versions = [
    ['inbox', 'orders', 'team'],
    ['inbox', 'orders', 'analytics'],
    ['inbox', 'settings', 'team'],
  ];
  const rule = { getItemKey: (permission) => permission };
  expect(mergeField(versions, { rule })).toEqual([['inbox', 'settings', 'analytics'], false]);
});

it('merges groups of items, and keeps the edited group in a conflict', () => {
  const createHours = (...openTimes) => openTimes.map((open, day) => ({ day, open }));
  const rule = { getItemKey: ({ day }) => day };
  const [base, edited] = [createHours(9, 9), createHours(8, 9)];
  expect(mergeField([base, edited, createHours(9, 10)], { rule })).toEqual([createHours(8, 10), false]);
  expect(mergeField([base, edited, createHours(7, 10)], { rule })).toEqual([createHours(8, 10), true]);
});

it('reports a stored change to an unedited field that has requiresReview', () => {
  const rule = { requiresReview: true };
  expect(mergeField(['booked', 'booked', 'cancelled'], { rule })).toEqual(['cancelled', true]);
  expect(mergeField(['booked', 'booked', 'booked'], { rule })).toEqual(['booked', false]);
});

it.each(['c', 'a'])('keeps the edit %j over a stored submission whose response was lost', (edited) => {
  const options = { unconfirmed: [{ field: ' b ' }], normalize: ({ field }) => ({ field: field.trim() }) };
  expect(mergeField(['a', edited, 'b'], options)).toEqual([edited, false]);
});
