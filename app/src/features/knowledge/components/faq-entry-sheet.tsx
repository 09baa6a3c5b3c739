import { getRevision, type FaqEntry, type WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const faqTextSchema = OPERATIONS.saveFaqEntry.input.pick({ question: true, answer: true });

interface FaqEntrySheetProps {
  /** The entry to edit. Without it the sheet creates one. */
  entry?: WithId<FaqEntry>;
  initialQuestion?: string;
  onClose: () => void;
}

export function FaqEntrySheet({ entry, initialQuestion = '', onClose }: FaqEntrySheetProps): ReactNode {
  const { t } = useTranslation(['knowledge', 'common']);
  const saving = useOperation('saveFaqEntry', { onSuccess: () => showToast({ message: t('editor.saved') }) });
  const deletion = useOperation('deleteFaqEntry', { onSuccess: () => showToast({ message: t('editor.deleted') }) });
  const form = useEditForm({
    schema: faqTextSchema,
    record: entry,
    getValues: (record) => ({ question: record?.question ?? initialQuestion, answer: record?.answer ?? '' }),
    fields: { question: { label: t('editor.question') }, answer: { label: t('editor.answer') } },
    onSubmit: (input, { recordId }) => saving.mutateAsync({ ...input, faqEntryId: recordId }),
  });

  async function confirmDeletion(target: WithId<FaqEntry>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate({ faqEntryId: target.id, expectedRevision: getRevision(target) }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      form={form}
      title={t(entry ? 'editor.editTitle' : 'editor.newTitle')}
      summary={deletion.error && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
      onClose={onClose}
    >
      <FormTextField name="question" label={t('editor.question')} multiline lineCount={2} />
      <FormTextField name="answer" label={t('editor.answer')} hint={t('editor.answerHint')} multiline lineCount={6} />
      {entry ? (
        <Button
          label={t('editor.delete')}
          icon="trash-outline"
          variant="dangerText"
          isLoading={deletion.isPending}
          onPress={() => confirmDeletion(entry)}
        />
      ) : null}
    </FormSheet>
  );
}
