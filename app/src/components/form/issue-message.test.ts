import { createLineSchema, emailSchema } from '@tafaddal/domain/schemas';
import { beforeAll, expect, it } from 'vitest';
import * as z from 'zod';
import { i18n, initializeI18n } from '@/infrastructure/i18n/i18n';
import { resources } from '@/resources';
import { getIssueMessage } from './issue-message';

initializeI18n(resources);

const nameSchema = createLineSchema(2, 5);
const quantitySchema = z.int().min(1).max(240);

beforeAll(async () => {
  await i18n.changeLanguage('en');
});

it.each([
  ['  ', 'This is required.', nameSchema],
  [null, 'This is required.', nameSchema],
  ['a', 'Enter at least 2 characters.', nameSchema],
  ['abcdef', 'Use at most 5 characters.', nameSchema],
  ['sara@', 'Enter a full email address, such as name@example.com.', emailSchema],
  ['', 'This is required.', quantitySchema],
  [0, 'Enter 1 or more.', quantitySchema],
  [241, 'Enter 240 or less.', quantitySchema],
  [1.5, 'Enter a whole number.', quantitySchema],
  ['two', 'Enter a number, such as 12.', quantitySchema],
  ['1,250', 'Do you mean 1250 or 1.25? Type it without the comma.', quantitySchema],
])('translates the issue of %j to %j', (input, expected, schema) => {
  expect(getIssueMessage(schema.safeParse(input, { reportInput: true }).error.issues[0])).toBe(expected);
});
