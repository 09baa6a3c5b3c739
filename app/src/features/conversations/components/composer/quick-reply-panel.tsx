import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Column, Row } from '@/components/ui/stack';
import { useQuickReplies } from '@/features/conversations/hooks/quick-replies.hook';
import { insertQuickReply, sendQuickReply } from '@/features/conversations/services/apply-quick-reply';
import { updateDraft, type ReplyTarget } from '@/features/conversations/services/drafts.store';
import type { QuickReply } from '@/features/conversations/services/quick-replies';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './composer-tools.styles';
import { QuickReplyCard } from './quick-reply-card';
import { QuickReplyStatus } from './quick-reply-status';

export interface QuickReplyPanelHandle {
  /** Returns whether the panel consumed `key`, which was pressed in the composer. */
  handleKey(key: string): boolean;
}

interface QuickReplyPanelProps {
  ref: Ref<QuickReplyPanelHandle>;
  target: ReplyTarget;
  /** The draft's text after its leading `/`. Without it the panel has its own search field. */
  shortcutQuery: string | undefined;
  onInsert: () => void;
  onClose: () => void;
}

/** Saved replies and FAQ answers above the composer: a strip of cards on a phone, and a grid on a wide screen. */
export function QuickReplyPanel({ ref, target, shortcutQuery, onInsert, onClose }: QuickReplyPanelProps): ReactNode {
  const { t } = useTranslation(['savedReplies', 'common', 'navigation']);
  const styles = useStyles();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const listRef = useRef<FlatList<QuickReply>>(null);
  const [searchText, setSearchText] = useState('');
  const isShortcut = shortcutQuery !== undefined;
  const queryText = shortcutQuery ?? searchText;
  const query = useQuickReplies(target, queryText);
  const replies = query.data ?? [];
  const [selection, setSelection] = useState({ queryText, index: 0 });
  const activeIndex = selection.queryText === queryText ? Math.min(selection.index, replies.length - 1) : 0;

  function applyReply(reply: QuickReply, apply: typeof sendQuickReply): void {
    if (isShortcut) updateDraft(target, () => ({ text: '' }));
    apply(target, reply);
    onClose();
  }

  function insertReply(reply: QuickReply): void {
    applyReply(reply, insertQuickReply);
    onInsert();
  }

  function moveSelection(offset: number): void {
    const index = Math.max(0, Math.min(activeIndex + offset, replies.length - 1));
    setSelection({ queryText, index });
    listRef.current?.scrollToIndex({ index: Math.floor(index / columnCount), viewPosition: 0.5 });
  }

  useImperativeHandle(ref, () => ({
    handleKey(key) {
      const activeReply = isShortcut ? replies[activeIndex] : undefined;
      if (key === 'Escape') onClose();
      else if (!activeReply) return key === 'Enter' && !query.data;
      else if (key === 'Enter') insertReply(activeReply);
      else if (key === 'ArrowDown' || key === 'ArrowUp') moveSelection(key === 'ArrowDown' ? 1 : -1);
      else return false;
      return true;
    },
  }));

  return (
    <View role="group" aria-label={t('navigation:titles.SavedReplies')} style={styles.panel}>
      {!isShortcut && (
        <Row gap="sm">
          <Column flex>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('panel.search')}
              autoFocus={columnCount > 1}
            />
          </Column>
          <IconButton icon="close" color="textMuted" label={t('common:actions.close')} onPress={onClose} />
        </Row>
      )}
      {replies.length === 0 ? (
        <QuickReplyStatus query={query} isFiltered={queryText.trim() !== ''} />
      ) : (
        <FlatList
          key={columnCount}
          ref={listRef}
          data={replies}
          horizontal={columnCount === 1}
          numColumns={columnCount}
          keyboardShouldPersistTaps="handled"
          style={styles.replyList}
          contentContainerStyle={styles.replyListContent}
          columnWrapperStyle={columnCount > 1 ? styles.replyListContent : undefined}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            listRef.current?.scrollToOffset({ offset: index * averageItemLength })
          }
          renderItem={({ item, index }) => (
            <QuickReplyCard
              reply={item}
              isActive={isShortcut && index === activeIndex}
              onInsert={() => insertReply(item)}
              onSend={() => applyReply(item, sendQuickReply)}
            />
          )}
        />
      )}
    </View>
  );
}
