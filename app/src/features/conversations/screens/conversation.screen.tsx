import type { ReactNode } from 'react';
import type { StackScreenProps } from '@/navigation/routes';
import { ConversationView } from '../components/conversation-view';

export function ConversationScreen({ route, navigation }: StackScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  return <ConversationView key={conversationId} conversationId={conversationId} onBack={navigation.goBack} />;
}
