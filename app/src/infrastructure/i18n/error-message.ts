import { OperationError } from '@tafaddal/domain';
import { i18n } from './i18n';

/** Translates any thrown value into a sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof OperationError)) return i18n.t('unexpectedError');
  const messages: (string | undefined)[] = Object.keys(i18n.getDataByLanguage(i18n.language) ?? {}).map((namespace) =>
    i18n.getResource(i18n.language, namespace, `errors.${error.reason}`),
  );
  return messages.find(Boolean) ?? i18n.t('unexpectedError');
}
