import { isolateText } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { getSentenceDirection, getTextDirection, isolateLtr, joinInTextDirection } from './direction';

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

it.each([
  [['3 كيلو كنافة', '1 box'], '\u20673 كيلو كنافة، 1 box\u2069'],
  [['3 kg knafeh', '1 علبة'], '\u20663 kg knafeh, 1 علبة\u2069'],
])('joins %j in the direction and with the comma of the first item', (items, expected) => {
  expect(joinInTextDirection(items)).toBe(expected);
});
