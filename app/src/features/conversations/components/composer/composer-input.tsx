import { CHANNEL_CAPABILITIES, LIMITS } from '@tafaddal/domain';
import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { bindInputText } from '@/components/ui/bind-input-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/features/conversations/hooks/draft.hook';
import type { ReplyTarget } from '@/features/conversations/services/drafts.store';
import { getInputDirection } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { createLazySheet } from '@/navigation/lazy-component';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useTheme } from '@/theme/theme.hook';
import { useStyles } from './composer.styles';
import type { QuickReplyPanelHandle } from './quick-reply-panel';

const DraftPreview = memo(createLazySheet('DraftPreview'));
const QuickReplyPanel = createLazySheet('QuickReplyPanel');

const IS_WEB = Platform.OS === 'web';
const SHORTCUT_PATTERN = /^\/(.*)$/;

export interface QuickReplyState {
  /** Whether the button has opened the quick replies. A typed `/` opens them too. */
  isQuickReplyOpen: boolean;
  setIsQuickReplyOpen: (isOpen: boolean) => void;
}

interface ComposerInputProps extends QuickReplyState {
  target: ReplyTarget;
  onAttach: () => void;
  onRecord: () => void;
}

export function ComposerInput({
  target,
  isQuickReplyOpen,
  setIsQuickReplyOpen,
  onAttach,
  onRecord,
}: ComposerInputProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { colors } = useTheme();
  const styles = useStyles();
  const layoutDirection = useDirection();
  const hasKeyboard = useIsWideLayout() && IS_WEB;
  const { text, files, quote, isEmpty, isTooLong, setText, send } = useDraft(target);
  const { isNote } = target;
  const inputRef = useRef<TextInput>(null);
  const panelRef = useRef<QuickReplyPanelHandle>(null);
  const [dismissedText, setDismissedText] = useState<string>();
  if (dismissedText !== undefined && dismissedText !== text) setDismissedText(undefined);
  const shortcutQuery = isNote || text === dismissedText ? undefined : SHORTCUT_PATTERN.exec(text)?.[1];
  const isShortcut = shortcutQuery !== undefined;

  const [initialQuote] = useState(quote);
  useEffect(() => {
    // The message's menu traps the focus until it has closed.
    if (quote && quote !== initialQuote) requestAnimationFrame(() => inputRef.current?.focus());
  }, [quote, initialQuote]);

  // A shortcut is sent as typed only if it matches nothing.
  const submitDraft = useCallback(() => {
    if (!isShortcut || panelRef.current?.handleKey('Enter') === false) send();
  }, [isShortcut, send]);

  // In a browser Enter sends and Shift+Enter adds a line. A phone's return key always adds a line.
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (shiftKey || isComposing) return;
    if (key === 'Enter') submitDraft();
    if (key === 'Enter' || panelRef.current?.handleKey(key)) event.preventDefault();
  }

  function closeQuickReplies(): void {
    setIsQuickReplyOpen(false);
    setDismissedText(text);
  }

  return (
    <>
      {(isShortcut || isQuickReplyOpen) && (
        <QuickReplyPanel
          ref={panelRef}
          target={target}
          shortcutQuery={shortcutQuery}
          onInsert={() => inputRef.current?.focus()}
          onClose={closeQuickReplies}
        />
      )}
      {(files.length > 0 || quote) && <DraftPreview target={target} files={files} quote={quote} />}
      {isTooLong && (
        <Text role="alert" variant="secondary" color="danger" style={styles.inset}>
          {t('composer.tooLong', { length: text.trim().length, limit: LIMITS.messageTextLength })}
        </Text>
      )}
      {isNote && (
        <Text variant="caption" color="note" style={styles.inset}>
          {t('notes.hint')}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        {!isNote && <IconButton icon="attach" color="textMuted" label={t('composer.attach')} onPress={onAttach} />}
        <TextInput
          ref={inputRef}
          multiline
          numberOfLines={IS_WEB ? text.split('\n').length : undefined}
          autoFocus={hasKeyboard || isNote}
          aria-label={t(isNote ? 'notes.label' : 'composer.label')}
          placeholder={t(isNote ? 'notes.placeholder' : 'composer.placeholder')}
          placeholderTextColor={colors.textMuted}
          {...bindInputText(text, setText)}
          onKeyPress={IS_WEB ? handleKeyPress : undefined}
          style={[styles.input, isNote && styles.noteInput, styles[getInputDirection(text, layoutDirection)]]}
        />
        {isEmpty && !isNote && CHANNEL_CAPABILITIES[target.channelKind].media.audio ? (
          <IconButton key="record" variant="tinted" icon="mic" label={t('composer.record')} onPress={onRecord} />
        ) : (
          <IconButton
            variant="primary"
            icon={isNote ? 'lock-closed' : 'send'}
            label={t(isNote ? 'notes.save' : 'composer.send')}
            disabled={isEmpty || isTooLong}
            onPress={submitDraft}
          />
        )}
      </Row>
    </>
  );
}
