import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/ui/empty-state';
import { useIsWideLayout } from '../../../theme/use-is-wide-layout.hook';
import { useConversationSelection } from '../hooks/conversation-selection.hook';
import { useStyles } from './conversation-layout.styles';
import { ConversationView } from './conversation-view';

/** Shows the list in `children` beside the selected conversation on a wide screen, and one of them on a phone. */
export function ConversationSplitView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { selectedId, clearSelection } = useConversationSelection();
  return (
    <View style={styles.panes}>
      {(isWideLayout || !selectedId) && <View style={isWideLayout ? styles.listPane : styles.pane}>{children}</View>}
      {selectedId && (
        <ConversationView
          key={selectedId}
          conversationId={selectedId}
          onBack={isWideLayout ? undefined : clearSelection}
        />
      )}
      {isWideLayout && !selectedId && (
        <View style={styles.messagesPane}>
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('noSelection.title')}
            message={t('noSelection.message')}
          />
        </View>
      )}
    </View>
  );
}
