import { ASSISTANT_TEXT_MAX_LENGTH } from '@tafaddal/domain';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';
import { bindInputText } from '@/components/ui/bind-input-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToastBelowHeader } from '@/components/ui/toast-placement.hook';
import { useStyles } from '@/features/conversations/components/composer/composer.styles';
import { getInputDirection } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { useTheme } from '@/theme/theme.hook';
import { useDictation } from '../hooks/dictation.hook';

export function RequestComposer({ canSend, onSend }: { canSend: boolean; onSend(text: string): void }): ReactNode {
  const { t } = useTranslation(['assistant', 'conversations']);
  const { colors } = useTheme();
  const styles = useStyles();
  const layoutDirection = useDirection();
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > ASSISTANT_TEXT_MAX_LENGTH;
  const { isListening, startListening, stopListening } = useDictation({
    onTranscript: setDraft,
    onFailure: () => inputRef.current?.focus(),
  });
  const idlePlaceholder = t(isOnline ? 'composer.placeholder' : 'composer.offlinePlaceholder');
  useToastBelowHeader();

  function sendDraft(): void {
    if (!canSend || !text || isTooLong || isListening) return;
    onSend(text);
    setDraft('');
  }

  function renderButton(): ReactNode {
    if (isListening) {
      return <IconButton variant="danger" icon="stop" label={t('dictation.stop')} onPress={stopListening} />;
    }
    return text ? (
      <IconButton
        variant="primary"
        icon="send"
        label={t('composer.send')}
        disabled={!canSend || isTooLong}
        onPress={sendDraft}
      />
    ) : (
      <IconButton
        variant="primary"
        icon="mic"
        label={t('dictation.start')}
        disabled={!canSend}
        onPress={startListening}
      />
    );
  }

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="secondary" color="danger">
          {t('conversations:composer.tooLong', { length: text.length, limit: ASSISTANT_TEXT_MAX_LENGTH })}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        <TextInput
          ref={inputRef}
          // react-native-web ignores `submitBehavior`, and keeps the focus after Enter only in a single-line input.
          {...Platform.select({ web: { blurOnSubmit: false }, default: { multiline: true } })}
          submitBehavior="submit"
          enterKeyHint="send"
          autoComplete="off"
          readOnly={!isOnline}
          aria-label={t('composer.label')}
          placeholder={isListening ? t('dictation.listening') : idlePlaceholder}
          placeholderTextColor={colors.textMuted}
          {...bindInputText(draft, setDraft)}
          onSubmitEditing={sendDraft}
          style={[styles.input, styles[getInputDirection(draft, layoutDirection)]]}
        />
        {renderButton()}
      </Row>
    </>
  );
}
