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
  ['079', null],
  ['call 0795550148', null],
  ['', null],
])('normalizes %j to %j in Jordan', (text, expected) => {
  expect(normalizePhone(text, 'Asia/Amman')).toBe(expected);
});

it('needs a country code in a timezone without a default country', () => {
  expect(['0795550148', '+962795550148'].map((text) => normalizePhone(text, 'UTC'))).toEqual([null, '+962795550148']);
});
