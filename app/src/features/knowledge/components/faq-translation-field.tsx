import { isForeignText, isSameSourceText, type SourceText, type TranslatableText } from '@tafaddal/domain';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { TranslationField } from './translation-field';

/** The form's `translation` is unset until the user types, so a stored one is never saved with a changed original. */
export function FaqTranslationField({ name, entry }: { name: keyof SourceText; entry?: TranslatableText }): ReactNode {
  const { t } = useTranslation('knowledge');
  const { values, setFieldValue } = useFormikContext<TranslatableText>();
  const { error } = useFormField(`translation.${name}`);
  if (!isForeignText(values[name])) return null;
  const storedTranslation = entry && isSameSourceText(entry, values) ? entry.translation : undefined;

  function changeTranslation(text: string): void {
    const translation = { question: '', answer: '', ...(values.translation ?? storedTranslation), [name]: text };
    const isUnset = !storedTranslation && translation.question + translation.answer === '';
    void setFieldValue('translation', isUnset ? undefined : translation);
  }

  return (
    <TranslationField
      label={t(`translation.${name}`)}
      storedText={storedTranslation && storedTranslation[name]}
      correction={values.translation?.[name]}
      error={error}
      lineCount={name === 'question' ? 2 : 4}
      onChange={changeTranslation}
    />
  );
}
