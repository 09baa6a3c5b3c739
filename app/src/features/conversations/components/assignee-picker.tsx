import { includesChannels, type Conversation, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { OptionPicker } from '@/components/ui/option-picker';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useAssignableStaff } from '../hooks/assignable-staff.hook';

interface AssigneePickerProps {
  conversation: WithId<Conversation>;
  onClose: () => void;
}

export function AssigneePicker({ conversation, onClose }: AssigneePickerProps): ReactNode {
  const { t } = useTranslation('conversations');
  const staffNames = useStaffNames();
  const assignConversation = useOperation('assignConversation', {
    onSuccess: (_, { assigneeId }) =>
      showToast({ message: t('actions.assigned', { name: staffNames.get(assigneeId) ?? '' }) }),
    onError: showErrorToast,
  });
  const staff = useAssignableStaff().filter(({ channelIds }) => includesChannels(channelIds, [conversation.channelId]));
  const options = staff.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} seed={id} size={36} />,
  }));
  return (
    <OptionPicker
      title={t('actions.assign')}
      options={options}
      value={conversation.status === 'assigned' ? conversation.assigneeId : null}
      onSelect={(assigneeId) => assignConversation.mutate({ conversationId: conversation.id, assigneeId })}
      onClose={onClose}
    />
  );
}
