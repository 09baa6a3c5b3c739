import { LIMITS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/text-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

interface TranslationFieldProps {
  label: string;
  /** The saved Arabic text of the original as it now reads. Null if the AI service's version was rejected. */
  storedText: string | null | undefined;
  /** What the user typed in its place. */
  correction: string | undefined;
  error?: string;
  lineCount: number;
  onChange: (correction: string) => void;
}

/** The Arabic text that customers receive for a text in another language. */
export function TranslationField({ storedText, correction, onChange, ...props }: TranslationFieldProps): ReactNode {
  const { t } = useTranslation('knowledge', { keyPrefix: 'translation' });
  const value = correction ?? storedText ?? '';
  const emptyHint = t(storedText === null ? 'rejectedHint' : 'pendingHint');
  return (
    <TextField
      {...props}
      multiline
      direction="rtl"
      maxLength={LIMITS.translationLength}
      hint={value || storedText ? t('hint') : emptyHint}
      value={value}
      onChangeText={onChange}
    />
  );
}
