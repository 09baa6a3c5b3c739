import { useNavigation, useRoute, type CompositeNavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackScreenProps, TabScreenProps } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useMessagesPrefetch } from './conversation.hook';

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
  const prefetchMessages = useMessagesPrefetch();
  const openConversation = useCallback(
    (conversationId: string) => {
      prefetchMessages(conversationId);
      // Navigation renders synchronously, so it waits for the microtasks in which the SDK sends the request.
      setTimeout(() => navigation.navigate(isWideLayout ? tabName : 'Conversation', { conversationId }));
    },
    [prefetchMessages, navigation, tabName, isWideLayout],
  );
  const clearSelection = useCallback(() => navigation.replaceParams({}), [navigation]);
  return { selectedId: params?.conversationId, openConversation, clearSelection };
}
