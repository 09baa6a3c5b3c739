import { includesChannels, type Conversation, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { OptionPicker } from '@/components/ui/option-picker';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { createLazySheet } from '@/navigation/lazy-component';
import { useAssignableStaff } from '../hooks/assignable-staff.hook';

const AssignmentNoteSheet = createLazySheet('AssignmentNoteSheet');

interface AssigneePickerProps {
  conversation: WithId<Conversation>;
  onClose: () => void;
}

export function AssigneePicker({ conversation, onClose }: AssigneePickerProps): ReactNode {
  const { t } = useTranslation('conversations');
  const staffNames = useStaffNames();
  const conversationId = conversation.id;
  const [hasNote, setHasNote] = useState(false);
  const { mutateAsync: assignConversation } = useOperation('assignConversation', {
    onSuccess: (_, { assigneeId }) =>
      showToast({ message: t('actions.assigned', { name: staffNames.get(assigneeId) ?? '' }) }),
  });
  const staff = useAssignableStaff().filter(({ channelIds }) => includesChannels(channelIds, [conversation.channelId]));
  const options = staff.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} seed={id} size={36} />,
  }));
  if (hasNote) {
    return (
      <AssignmentNoteSheet
        options={options}
        onAssign={(assignment) => assignConversation({ conversationId, ...assignment })}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionPicker
      title={t('actions.assign')}
      options={options}
      value={conversation.status === 'assigned' ? conversation.assigneeId : null}
      onSelect={(assigneeId) => assignConversation({ conversationId, assigneeId }).catch(showErrorToast)}
      header={
        <ListRow
          title={t('notes.assignWithNote')}
          titleColor="primary"
          leading={<IconTile icon="create-outline" size={36} />}
          hasChevron
          onPress={() => setHasNote(true)}
        />
      }
      onClose={onClose}
    />
  );
}
