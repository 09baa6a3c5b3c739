import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Sheet } from '@/components/ui/sheet';
import { ConsentRequiredNotice } from '@/features/consent/components/consent-notice';
import { useProjectConsentState } from '@/features/consent/hooks/ai-consent.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { PreviewResult } from './preview-result';

const questionSchema = OPERATIONS.previewAssistantReply.input.pick({ text: true });

interface PreviewSheetProps {
  onAddAnswer: (question: string) => void;
  onClose: () => void;
}

export function PreviewSheet({ onAddAnswer, onClose }: PreviewSheetProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const hasConsent = useProjectConsentState() === 'granted';
  const preview = useOperation('previewAssistantReply');
  const form = useForm({
    schema: questionSchema,
    initialValues: { text: '' },
    onSubmit: (input) => preview.mutateAsync(input),
  });

  if (!hasConsent) {
    return (
      <Sheet title={t('preview.title')} onClose={onClose}>
        <ConsentRequiredNotice />
      </Sheet>
    );
  }
  // A question that has been asked is not unsaved work, so closing needs no confirmation.
  const isDirty = form.dirty && form.values.text.trim() !== preview.variables?.text;
  return (
    <FormSheet
      form={{ ...form, dirty: isDirty }}
      title={t('preview.title')}
      submitLabel={t('preview.submit')}
      closesOnSuccess={false}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label={t('preview.question')}
        hint={t('preview.hint')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {preview.isSuccess && (
        <PreviewResult result={preview.data} onAddAnswer={() => onAddAnswer(preview.variables.text)} />
      )}
    </FormSheet>
  );
}
