import type { Message, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { copyText } from '@/components/ui/copy-text';
import { createFaqDraft } from '@/features/conversations/services/faq-draft';
import { FaqEntrySheet } from '@/features/knowledge/components/faq-entry-sheet';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';

interface MessageMenuProps {
  messageId: string;
  /** The loaded messages, oldest first. */
  messages: WithId<Message>[];
  onClose: () => void;
}

export function MessageMenu({ messageId, messages: loadedMessages, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const canEditFaq = useHasAccess('settings');
  const [isAddingToFaq, setIsAddingToFaq] = useState(false);
  // A snapshot, so that the sheet keeps its text when newer messages push this one off the loaded page.
  const [messages] = useState(loadedMessages);
  const message = messages.find(({ id }) => id === messageId);
  if (!message) return null;

  if (isAddingToFaq) {
    const { questionMessage, answer } = createFaqDraft(message, messages);
    return (
      <FaqEntrySheet
        initialQuestion={questionMessage?.text}
        initialAnswer={answer}
        answeredQuestion={{ conversationId: message.conversationId, messageId: (questionMessage ?? message).id }}
        onClose={onClose}
      />
    );
  }

  const actions: MenuAction[] = [
    { label: t('common:actions.copy'), icon: 'copy-outline', onPress: () => copyText(message.text) },
  ];
  if (canEditFaq && message.sender !== 'assistant') {
    actions.push({
      label: t('messages.addToFaq'),
      icon: 'help-circle-outline',
      hasNextStep: true,
      onPress: () => setIsAddingToFaq(true),
    });
  }
  return <ActionMenu title={t('messages.menu')} actions={actions} onClose={onClose} />;
}
