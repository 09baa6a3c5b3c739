import { expect, it } from 'vitest';
import { createResponseSchema } from '@server/infrastructure/ai/response-schema';
import { staffIntentSchema } from './staff-intent';

const responseSchema = createResponseSchema(staffIntentSchema);
const EMPTY_VALUES = { array: [], boolean: false, number: 0, string: '' };
const emptyAnswer = {
  ...Object.fromEntries(
    Object.entries(responseSchema.properties).map(([name, field]) => [
      name,
      field.enum ? 'none' : EMPTY_VALUES[field.type],
    ]),
  ),
  intent: 'list_orders',
};

it('has no keyword or union that a provider refuses', () => {
  expect(JSON.stringify(responseSchema)).not.toMatch(/\$schema|\$ref|null|anyOf|oneOf|default/);
});

it('reads an empty value and null alike', () => {
  const intent = staffIntentSchema.parse({ ...emptyAnswer, orderNumber: 1007 });
  expect(intent).toMatchObject({ orderNumber: 1007, orderStatus: null, date: null, shiftMin: null, service: null });
  expect(staffIntentSchema.parse(intent)).toEqual(intent);
});

it('accepts an answer without `payment` and `orderTiming`', () => {
  const answer = JSON.parse(JSON.stringify({ ...emptyAnswer, payment: undefined, orderTiming: undefined }));
  expect(staffIntentSchema.parse(answer)).toMatchObject({ payment: null, orderTiming: null });
});

it.each([{ date: '2030-02-31' }, { time: '25:00' }, { orderStatus: 'lost' }])('refuses %j', (fields) => {
  expect(staffIntentSchema.safeParse({ ...emptyAnswer, ...fields }).success).toBe(false);
});
