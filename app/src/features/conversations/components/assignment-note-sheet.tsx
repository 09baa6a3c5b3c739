import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSelectField } from '@/components/form/form-select-field';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import type { Option } from '@/components/ui/option-picker';
import { createId } from '@/infrastructure/api/create-id';
import type { OperationVariables } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const assignmentSchema = OPERATIONS.assignConversation.input
  .pick({ assigneeId: true })
  .extend({ text: OPERATIONS.addNote.input.shape.text });

interface AssignmentNoteSheetProps {
  options: Option<string>[];
  onAssign: (assignment: Omit<OperationVariables<'assignConversation'>, 'conversationId'>) => Promise<unknown>;
  onClose: () => void;
}

export function AssignmentNoteSheet({ options, onAssign, onClose }: AssignmentNoteSheetProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'notes' });
  const [noteId] = useState(createId);
  const form = useForm({
    schema: assignmentSchema,
    initialValues: { assigneeId: '', text: '' },
    validate: ({ assigneeId }) => (assigneeId ? {} : { assigneeId: t('assigneeRequired') }),
    onSubmit: ({ assigneeId, text }) => onAssign({ assigneeId, note: { noteId, text } }),
  });
  return (
    <FormSheet form={form} title={t('assignWithNote')} submitLabel={t('assign')} onClose={onClose}>
      <FormSelectField name="assigneeId" label={t('assignee')} options={options} />
      <FormTextField name="text" label={t('label')} hint={t('hint')} multiline />
    </FormSheet>
  );
}
