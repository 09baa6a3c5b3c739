import { ERROR_CODES, OperationError } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { resources } from '@/resources';
import { toOperationError } from '../api/operation-error';
import { getErrorMessage } from './error-message';
import { i18n, initializeI18n } from './i18n';

initializeI18n(resources);

describe.each([
  ['ar', 'حدث خطأ غير متوقع. حاول مرة أخرى.'],
  ['en', 'Something went wrong. Try again.'],
])('getErrorMessage in %s', (locale, genericMessage) => {
  it('has a specific sentence for every reason', async () => {
    await i18n.changeLanguage(locale);
    const isUntranslated = (reason) => getErrorMessage(new OperationError(reason, 'detail')) === genericMessage;
    expect(Object.keys(ERROR_CODES).filter(isUntranslated)).toEqual([]);
  });

  it('hides the message of an unexpected error', async () => {
    await i18n.changeLanguage(locale);
    expect(getErrorMessage(new TypeError('order is undefined'))).toBe(genericMessage);
  });
});

it('says how long a lockout lasts, rounded up to a minute', async () => {
  await i18n.changeLanguage('en');
  const error = toOperationError({ details: { reason: 'rate_limited', retryAfterMs: 7_201_000 } });
  expect(getErrorMessage(error)).toMatch(/^Too many attempts\. Try again in 2\sh\w* 1\smin\w*\.$/);
});
