import { isolateText } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { getSentenceDirection, getTextDirection, isolateLtr } from './direction';

it.each([
  ['2 كيلو cheesecake', 'rtl'],
  ['🙂 OK تمام', 'ltr'],
  ['+٩٦٢ 79 000', null],
  ['', null],
])('takes the direction of %j from its first letter', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it.each([
  [`${isolateText('عمر')} is waiting`, 'ltr'],
  [`${isolateText('Omar')} ينتظر`, 'rtl'],
  [isolateLtr('omar@example.com'), null],
  ['Omar ينتظر', null],
])('the sentence direction of %s is %s', (text, expected) => {
  expect(getSentenceDirection(text)).toBe(expected);
});
