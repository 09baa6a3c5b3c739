import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import { useChat } from '../hooks/chat.hook';
import { useSuggestions } from '../hooks/suggestions.hook';
import { useStyles } from './assistant.styles';
import { ChatHistory } from './chat-history';
import { RequestComposer } from './request-composer';
import { Welcome } from './welcome';

export function AssistantChat(): ReactNode {
  const { t } = useTranslation(['assistant', 'navigation']);
  const styles = useStyles();
  const chat = useChat();
  const { questions } = useSuggestions();
  const canSend = useIsOnline() && !chat.isPending;
  const hasHistory = chat.turns.length > 0;
  const newChatButton = hasHistory && (
    <IconButton icon="create-outline" label={t('newChat')} onPress={chat.clearHistory} />
  );

  return (
    <Screen
      layout="fill"
      width="content"
      header={<TabHeader title={t('navigation:titles.Assistant')} actions={newChatButton} />}
    >
      {hasHistory ? (
        <ChatHistory chat={chat} canSend={canSend} />
      ) : (
        <Welcome canSend={canSend} onSend={chat.sendText} />
      )}
      <Column gap="xs" style={styles.footer}>
        {hasHistory && questions.length > 0 && (
          <ChipRow label={t('suggestionsLabel')}>
            {questions.map((question) => (
              <Chip key={question} label={question} disabled={!canSend} onPress={() => chat.sendText(question)} />
            ))}
          </ChipRow>
        )}
        <RequestComposer canSend={canSend} onSend={chat.sendText} />
      </Column>
    </Screen>
  );
}
