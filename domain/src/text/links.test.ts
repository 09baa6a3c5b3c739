import { expect, it } from 'vitest';
import { findFirstLink } from './links';

it.each([
  ['هل عندكم https://shop.example.com/item?id=4؟', 'https://shop.example.com/item?id=4'],
  ['شوف example.com، وردّ علي', 'https://example.com'],
  ['«https://example.com/عطور»\u200F', 'https://example.com/عطور'],
  ['ftp://example.com/file ثم http://example.org', 'http://example.org'],
  ['بريدي salma@example.com', null],
  ['السعر 12.50', null],
])('finds the first link of %s', (text, expected) => {
  expect(findFirstLink(text)).toBe(expected);
});
