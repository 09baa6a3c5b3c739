import { expect, it } from 'vitest';
import { createTextSearch } from './text-search';

const searchEntries = createTextSearch(
  [
    { id: 'prices', question: 'ما هي الأسعار؟', answer: 'القطعة بـ 15 ريالاً' },
    { id: 'hours', question: 'Opening hours?', answer: '9 to 5' },
  ],
  ({ question, answer }) => `${question} ${answer}`,
);

it.each([
  ['  ', ['prices', 'hours']],
  ['اسعار قطعه', ['prices']],
  ['١٥', ['prices']],
  ['HOURS open', ['hours']],
  ['اسعار hours', []],
  ['.*', []],
])('finds the entries that contain every word of "%s"', (query, expectedIds) => {
  expect(searchEntries(query).map(({ id }) => id)).toEqual(expectedIds);
});
