import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useConversationSelection } from '../hooks/conversation-selection.hook';
import { useStyles } from './conversation-layout.styles';
import { ConversationView } from './conversation-view';

/** Shows the list in `children`, and on a wide screen the selected conversation beside it. */
export function ConversationSplitView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'noSelection' });
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isFocused = useIsFocused();
  const { selectedId, openConversation, clearSelection } = useConversationSelection();

  useEffect(() => {
    // A link from a desktop, or a window that became narrow, moves the selection to its own screen.
    if (!selectedId || isWideLayout || !isFocused) return;
    clearSelection();
    openConversation(selectedId);
  }, [selectedId, isWideLayout, isFocused, openConversation, clearSelection]);

  return (
    <View style={styles.panes}>
      <View style={isWideLayout ? styles.listPane : styles.pane}>{children}</View>
      {isWideLayout && selectedId && <ConversationView key={selectedId} conversationId={selectedId} />}
      {isWideLayout && !selectedId && (
        <View style={styles.messagesPane}>
          <EmptyState icon="chatbubble-ellipses-outline" title={t('title')} message={t('message')} />
        </View>
      )}
    </View>
  );
}
