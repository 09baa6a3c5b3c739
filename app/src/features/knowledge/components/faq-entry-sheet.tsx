import {
  getArabicText,
  getRevision,
  needsTranslation,
  type FaqEntry,
  type QuestionKey,
  type TranslatableText,
  type WithId,
} from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { FaqTranslationField } from './faq-translation-field';

const schema = OPERATIONS.saveFaqEntry.input.pick({ question: true, answer: true, translation: true });

interface FaqEntrySheetProps {
  /** The entry to edit. Without it the sheet creates one. */
  entry?: WithId<FaqEntry>;
  initialQuestion?: string;
  initialAnswer?: string;
  /** Set if the initial texts come from a conversation. */
  answeredQuestion?: QuestionKey;
  onCreated?: () => void;
  onAddAnother?: () => void;
  onClose: () => void;
}

export function FaqEntrySheet({
  entry,
  initialQuestion = '',
  initialAnswer = '',
  answeredQuestion,
  onCreated,
  onAddAnother,
  onClose,
}: FaqEntrySheetProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const saving = useOperation('saveFaqEntry', {
    onSuccess() {
      showToast({ message: t('editor.saved') });
      if (!entry) onCreated?.();
    },
  });
  const deletion = useOperation('deleteFaqEntry', { onSuccess: () => showToast({ message: t('editor.deleted') }) });
  // A corrected Arabic text must not be merged silently with a colleague's new original.
  const requiresReview = entry && needsTranslation(entry);
  const form = useEditForm({
    schema,
    record: entry,
    getValues: (record): TranslatableText => ({
      question: record?.question ?? initialQuestion,
      answer: record?.answer ?? initialAnswer,
    }),
    toInput: (values) => ({ ...values, translation: values.translation && getArabicText(values) }),
    fields: {
      question: { label: t('editor.question'), requiresReview },
      answer: { label: t('editor.answer'), requiresReview },
    },
    onSubmit: (input, { recordId }) => saving.mutateAsync({ ...input, faqEntryId: recordId, answeredQuestion }),
  });

  return (
    <FormSheet
      form={form}
      title={t(entry ? 'editor.editTitle' : 'editor.newTitle')}
      onAddAnother={entry ? undefined : onAddAnother}
      onClose={onClose}
    >
      {answeredQuestion && <Notice message={t('editor.conversationHint')} />}
      <FormTextField
        name="question"
        label={t('editor.question')}
        multiline
        lineCount={2}
        autoFocus={!entry && !initialQuestion}
      />
      <FaqTranslationField name="question" entry={entry} />
      <FormTextField
        name="answer"
        label={t('editor.answer')}
        hint={needsTranslation(form.values) ? undefined : t('editor.answerHint')}
        multiline
        lineCount={6}
        autoFocus={!entry && Boolean(initialQuestion) && !initialAnswer}
      />
      <FaqTranslationField name="answer" entry={entry} />
      {entry && form.conflict?.kind !== 'deleted' && (
        <DeleteButton
          label={t('editor.delete')}
          confirmation={{ title: t('editor.deleteTitle'), message: t('editor.deleteMessage') }}
          onDelete={() => deletion.mutateAsync({ faqEntryId: entry.id, expectedRevision: getRevision(entry) })}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
