import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast.store';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const faqTextSchema = OPERATIONS.saveFaqEntry.input.pick({ question: true, answer: true });

/** Without `id`, the initial text of a new entry. */
export interface FaqEntryDraft {
  id?: string;
  question?: string;
  answer?: string;
}

export function FaqEntrySheet({ draft, onClose }: { draft: FaqEntryDraft; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['knowledge', 'common']);
  const [faqEntryId] = useState(() => draft.id ?? createId());
  const saving = useOperation('saveFaqEntry', { onSuccess: () => showToast({ message: t('editor.saved') }) });
  const deletion = useOperation('deleteFaqEntry', { onSuccess: () => showToast({ message: t('editor.deleted') }) });
  const form = useForm({
    schema: faqTextSchema,
    initialValues: { question: draft.question ?? '', answer: draft.answer ?? '' },
    onSubmit: (text) => saving.mutateAsync({ faqEntryId, ...text }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ faqEntryId }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      form={form}
      title={t(draft.id ? 'editor.editTitle' : 'editor.newTitle')}
      summary={deletion.error && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
      onClose={onClose}
    >
      <FormTextField name="question" label={t('editor.question')} multiline lineCount={2} />
      <FormTextField name="answer" label={t('editor.answer')} hint={t('editor.answerHint')} multiline lineCount={6} />
      {draft.id ? (
        <Button
          label={t('editor.delete')}
          icon="trash-outline"
          variant="dangerText"
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      ) : null}
    </FormSheet>
  );
}
