import { expect, it } from 'vitest';
import { getTextDirection } from './direction';

it.each([
  ['2 كيلو cheesecake', 'rtl'],
  ['🙂 OK تمام', 'ltr'],
  ['+٩٦٢ 79 000', null],
  ['', null],
])('takes the direction of %j from its first letter', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});
