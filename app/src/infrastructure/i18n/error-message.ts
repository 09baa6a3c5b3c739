import { MINUTE_MS, OperationError, RateLimitError, type Locale } from '@tafaddal/domain';
import { getFormatters } from './formatters';
import { i18n } from './i18n';

/** Translates any thrown value into a sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof OperationError)) return i18n.t('unexpectedError');
  if (error instanceof RateLimitError && error.reason === 'rate_limited') {
    const { formatDuration } = getFormatters(i18n.language as Locale);
    return i18n.t('lockout', { duration: formatDuration(Math.ceil(error.retryAfterMs / MINUTE_MS) * MINUTE_MS) });
  }
  const messages: (string | undefined)[] = Object.keys(i18n.getDataByLanguage(i18n.language) ?? {}).map((namespace) =>
    i18n.getResource(i18n.language, namespace, `errors.${error.reason}`),
  );
  return messages.find(Boolean) ?? i18n.t('unexpectedError');
}
