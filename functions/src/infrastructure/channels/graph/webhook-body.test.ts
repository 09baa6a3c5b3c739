import { expect, it } from 'vitest';
import { parseWebhookBody } from './webhook-body';

it('keeps every digit of a numeric id above 2^53 and changes no other value', () => {
  const json = String.raw`{"entry":[26000000000000001,1894784400000,24.71360000000000001,"\" 26000000000000001"]}`;
  expect(parseWebhookBody(Buffer.from(json)).entry).toEqual([
    '26000000000000001',
    1894784400000,
    24.7136,
    '" 26000000000000001',
  ]);
});
