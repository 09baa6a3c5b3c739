import { expect, it } from 'vitest';
import { normalizePhone } from './phone';

it.each([
  ['0795550148', '+962795550148'],
  ['٠٧٩ ٥٥٥ ٠١٤٨', '+962795550148'],
  ['\u202A+962 79\u200F 555-0148\u202C', '+962795550148'],
  ['962795550148', '+962795550148'],
  ['+962 079 555 0148', '+962795550148'],
  ['00966505550148', '+966505550148'],
  ['966505550148', '+966505550148'],
  ['0715550148', '+962715550148'],
  ['06 555 0148', '+96265550148'],
  ['079555014', null],
  ['07955501488', null],
  ['+97150555014', null],
  ['+20100555014', null],
  ['+964790555014', null],
  ['079', null],
  ['call 0795550148', null],
  ['', null],
])('normalizes %j to %j in Jordan', (text, expected) => {
  expect(normalizePhone(text, 'Asia/Amman')).toBe(expected);
});

it('needs a country code in a timezone without a default country', () => {
  expect(['0795550148', '+962795550148'].map((text) => normalizePhone(text, 'UTC'))).toEqual([null, '+962795550148']);
});
