import { getRevision, SAVED_REPLY_SCOPE, type SavedReply, type WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useRef, type ReactNode } from 'react';
import * as z from 'zod';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DeleteButton } from '@/components/ui/delete-button';
import { Column } from '@/components/ui/stack';
import { showToast } from '@/components/ui/toast.store';
import { uploadFile } from '@/features/attachments/services/file-transfer';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useFirebase } from '@/infrastructure/dependencies';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { SavedFileField } from './saved-file-field';

const schema = OPERATIONS.saveSavedReply.input
  .pick({ shortcut: true, text: true })
  .extend({ file: z.custom<OutgoingFile | null>() });

function getFormValues(reply: SavedReply | undefined): z.output<typeof schema> {
  const { shortcut = '', text = '', attachment = null } = reply ?? {};
  const file = attachment && {
    attachmentId: attachment.id,
    savedFileId: attachment.id,
    mime: attachment.mime,
    fileName: attachment.fileName,
  };
  return { shortcut, text, file };
}

interface SavedReplySheetProps {
  /** The reply to edit. Without it the sheet creates one. */
  reply?: WithId<SavedReply>;
  onSaved: () => void;
  onClose: () => void;
}

export function SavedReplySheet({ reply, onSaved, onClose }: SavedReplySheetProps): ReactNode {
  const { t } = useTranslation(['savedReplies', 'attachments']);
  const firebase = useFirebase();
  const projectId = useProject().id;
  const caretRef = useRef<number>(null);
  const saving = useOperation('saveSavedReply', { onSuccess: () => showToast({ message: t('editor.saved') }) });
  const deletion = useOperation('deleteSavedReply', { onSuccess: () => showToast({ message: t('editor.deleted') }) });
  const form = useEditForm({
    schema,
    record: reply,
    getValues: getFormValues,
    fields: {
      shortcut: { label: t('editor.shortcut') },
      text: { label: t('editor.text') },
      file: {
        label: t('editor.file'),
        format: ({ attachment }) => (attachment ? (attachment.fileName ?? t('attachments:picker.photos')) : ''),
      },
    },
    async onSubmit({ file, ...input }, { recordId, record }) {
      const isStored = file?.attachmentId === record?.attachment?.id;
      // A file that a colleague has removed is due for deletion, so keeping it needs a copy.
      const savedFile = file?.savedFileId && !isStored ? { ...file, attachmentId: createId() } : file;
      if (savedFile && !isStored) {
        await uploadFile(firebase, { projectId, conversationId: SAVED_REPLY_SCOPE }, savedFile);
      }
      await saving.mutateAsync({ ...input, savedReplyId: recordId, attachmentId: savedFile?.attachmentId ?? null });
      onSaved();
    },
  });

  function insertNameVariable(): void {
    const { text } = form.values;
    const index = caretRef.current ?? text.length;
    const prefix = text.slice(0, index).replace(/\S$/, '$& ') + t('editor.nameVariable');
    caretRef.current = prefix.length;
    void form.setFieldValue('text', prefix + text.slice(index));
  }

  return (
    <FormSheet form={form} title={t(reply ? 'editor.editTitle' : 'editor.newTitle')} onClose={onClose}>
      <FormTextField
        name="shortcut"
        label={t('editor.shortcut')}
        hint={t('editor.shortcutHint')}
        autoCapitalize="none"
        autoFocus={!reply}
      />
      <Column gap="xs">
        <FormTextField
          name="text"
          label={t('editor.text')}
          multiline
          lineCount={6}
          onSelectionChange={({ nativeEvent }) => (caretRef.current = nativeEvent.selection.end)}
        />
        <ChipRow wrap>
          <Chip icon="add" label={t('editor.insertName')} onPress={insertNameVariable} />
        </ChipRow>
      </Column>
      <SavedFileField name="file" />
      {reply && (
        <DeleteButton
          label={t('editor.delete')}
          confirmation={{ title: t('editor.deleteTitle'), message: t('editor.deleteMessage') }}
          onDelete={() => deletion.mutateAsync({ savedReplyId: reply.id, expectedRevision: getRevision(reply) })}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
