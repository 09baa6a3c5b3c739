import { useNavigation, useRoute, type CompositeNavigationProp } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { prefetchPagedQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import type { StackScreenProps, TabScreenProps } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { getMessagesQuery } from '../services/conversations.service';

type ListTabProps = TabScreenProps<'Conversations' | 'Waiting'>;
type ListTabNavigation = CompositeNavigationProp<ListTabProps['navigation'], StackScreenProps<'Tabs'>['navigation']>;

interface ConversationSelection {
  selectedId: string | undefined;
  /** Selects the conversation beside the list on a wide screen, and pushes its own screen on a phone. */
  openConversation: (conversationId: string) => void;
  clearSelection: () => void;
}

export function useConversationSelection(): ConversationSelection {
  const navigation = useNavigation<ListTabNavigation>();
  const { name: tabName, params } = useRoute<ListTabProps['route']>();
  const isWideLayout = useIsWideLayout();
  const client = useQueryClient();
  const scope = useProjectScope();
  const openConversation = useCallback(
    (conversationId: string) => {
      prefetchPagedQuery(client, getMessagesQuery(scope, conversationId));
      // Navigation renders synchronously, so it waits for the microtasks in which the SDK sends the request.
      setTimeout(() => navigation.navigate(isWideLayout ? tabName : 'Conversation', { conversationId }));
    },
    [client, scope, navigation, tabName, isWideLayout],
  );
  const clearSelection = useCallback(() => navigation.replaceParams({}), [navigation]);
  return { selectedId: params?.conversationId, openConversation, clearSelection };
}
