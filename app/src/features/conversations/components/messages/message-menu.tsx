import { getQuotableExternalId, type Message, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { copyText } from '@/components/ui/copy-text';
import { updateDraft, type DraftTarget } from '@/features/conversations/services/drafts.store';
import { createFaqDraft } from '@/features/conversations/services/faq-draft';
import { FaqEntrySheet } from '@/features/knowledge/components/faq-entry-sheet';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';

interface MessageMenuProps {
  messageId: string;
  /** The loaded messages, oldest first. */
  messages: WithId<Message>[];
  /** The draft that Reply changes. Undefined if the conversation takes no quote now. */
  quoteTarget?: DraftTarget;
  onClose: () => void;
}

export function MessageMenu({
  messageId,
  messages: loadedMessages,
  quoteTarget,
  onClose,
}: MessageMenuProps): ReactNode {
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

  const { text, contentType } = message;
  const actions: MenuAction[] = [];
  if (quoteTarget && getQuotableExternalId(message)) {
    const quoteMessage = (): void => updateDraft(quoteTarget, () => ({ quote: { id: messageId, text, contentType } }));
    actions.push({ label: t('messages.reply'), icon: 'arrow-undo-outline', onPress: quoteMessage });
  }
  if (text) actions.push({ label: t('common:actions.copy'), icon: 'copy-outline', onPress: () => copyText(text) });
  if (text && canEditFaq && message.sender !== 'assistant') {
    actions.push({
      label: t('messages.addToFaq'),
      icon: 'help-circle-outline',
      hasNextStep: true,
      onPress: () => setIsAddingToFaq(true),
    });
  }
  return <ActionMenu title={t('messages.menu')} actions={actions} onClose={onClose} />;
}
