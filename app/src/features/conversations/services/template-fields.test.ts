import { expect, it } from 'vitest';
import { inferFieldKinds } from './template-fields';

it.each([
  ['مرحباً {{1}}، طلبك رقم {{2}} جاهز. المبلغ: {{3}}', ['customerName', 'orderNumber', 'amount']],
  ['نذكّرك بموعدك يوم {{1}} الساعة *{{2}}*.', ['date', 'time']],
  ['Hi {{3}}, see you on {{1}} at {{2}}. Order #{{4}}.', ['date', 'time', 'customerName', 'orderNumber']],
  ['اتصل على رقم {{1}}. Visit us at {{2}} for sushi {{3}}.', [undefined, undefined, undefined]],
])('infers the fields of %s', (body, expectedKinds) => {
  expect(inferFieldKinds({ body, parameterCount: expectedKinds.length })).toEqual(expectedKinds);
});
