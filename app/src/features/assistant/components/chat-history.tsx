import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Chat } from '../hooks/chat.hook';
import { useStyles } from './assistant.styles';
import { AnswerCard } from './cards/answer-card';

interface ChatHistoryProps {
  chat: Chat;
  canSend: boolean;
}

function RequestState({ chat: { error, retryLastTurn }, canSend }: ChatHistoryProps): ReactNode {
  const { t } = useTranslation(['assistant', 'consent']);
  if (error) {
    const message = error.reason === 'unavailable' ? t('consent:errors.assistant_unavailable') : getErrorMessage(error);
    return (
      <Notice
        tone="danger"
        message={message}
        action={{ label: t('retry'), disabled: !canSend, onPress: retryLastTurn }}
      />
    );
  }
  return (
    <Row gap="sm">
      <Spinner color="assistant" />
      <Text color="textMuted">{t('thinking')}</Text>
    </Row>
  );
}

export function ChatHistory({ chat, canSend }: ChatHistoryProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const lastTurnLayout = useRef({ id: '', y: 0, height: 0 });

  // The offset is clamped, so a short answer ends at the composer and a long one is shown from its start.
  function scrollToLastTurn(): void {
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y: lastTurnLayout.current.y, animated: false }));
  }

  function trackLastTurn(id: string, { y, height }: LayoutRectangle): void {
    const previous = lastTurnLayout.current;
    lastTurnLayout.current = { id, y, height };
    if (id !== previous.id || height !== previous.height) scrollToLastTurn();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.history}
      onLayout={scrollToLastTurn}
    >
      {chat.turns.map(({ id, label, answer }, index) => {
        const isLast = index === chat.turns.length - 1;
        const isChoice = isLast && canSend && answer?.followUp === 'choice';
        return (
          <Column
            key={id}
            gap="md"
            testID="assistant-turn"
            onLayout={({ nativeEvent }) => isLast && trackLastTurn(id, nativeEvent.layout)}
          >
            <View style={styles.bubble}>
              <Text selectable>{label}</Text>
            </View>
            <Column gap="sm" style={styles.answer}>
              {answer ? (
                <Text selectable>{answer.text}</Text>
              ) : (
                isLast && <RequestState chat={chat} canSend={canSend} />
              )}
              {answer?.cards.map((card) => (
                <AnswerCard
                  key={card.id}
                  card={card}
                  onChoose={isChoice ? (title) => chat.chooseCard(card, title) : undefined}
                />
              ))}
            </Column>
          </Column>
        );
      })}
    </ScrollView>
  );
}
