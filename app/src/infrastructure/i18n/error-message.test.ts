import { ERROR_CODES, OperationError } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { resources } from '@/resources';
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
