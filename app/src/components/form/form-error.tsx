import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Notice } from '../ui/notice';
import type { FormController } from './form.hook';

/** The reason that the last submission failed, for display beside the submit button. */
export function FormError<Values>({ form }: { form: FormController<Values> }): ReactNode {
  const { t } = useTranslation();
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  if (form.conflict && !hasFieldErrors) {
    return <Notice tone="danger" message={t(`conflict.${form.conflict.kind}.message`)} />;
  }
  if (!form.submitError && !hasFieldErrors) return null;
  return <Notice tone="danger" message={form.submitError ?? t('validation.formInvalid')} />;
}
