import type { Conversation, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/avatar';
import { OptionPicker } from '../../../components/ui/option-picker';
import { showErrorToast } from '../../../components/ui/toast.store';
import { useOperation } from '../../../infrastructure/api/operation.hook';
import { useStaff } from '../../../infrastructure/session/directory.hook';

interface AssigneePickerProps {
  conversation: WithId<Conversation>;
  onClose: () => void;
}

export function AssigneePicker({ conversation, onClose }: AssigneePickerProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { data: staff = [] } = useStaff();
  const assignConversation = useOperation('assignConversation', { onError: showErrorToast });
  const options = staff
    .filter(({ active, assignable }) => active && assignable)
    .map(({ id, displayName }) => ({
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
