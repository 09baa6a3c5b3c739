import { LIMITS } from '@tafaddal/domain';
import { memo, use, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/features/conversations/hooks/draft.hook';
import { SeenSequenceContext } from '@/features/conversations/hooks/seen-sequence.hook';
import type { DraftTarget } from '@/features/conversations/services/drafts.store';
import { getTextDirection } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useTheme } from '@/theme/theme.hook';
import { LocalPhotoImage } from '../local-photo-image';
import { useStyles } from './composer.styles';

const IS_WEB = Platform.OS === 'web';

interface ComposerProps extends DraftTarget {
  customerName: string | null;
}

export const Composer = memo(function Composer({ customerName, ...target }: ComposerProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { colors } = useTheme();
  const styles = useStyles();
  const layoutDirection = useDirection();
  const isWideLayout = useIsWideLayout();
  const draft = useDraft(target, { lastSeenSequence: use(SeenSequenceContext), customerName });

  // In a browser Enter sends and Shift+Enter adds a line. A phone's return key always adds a line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    draft.send();
  }

  return (
    <View style={styles.composer}>
      {draft.photos.length > 0 && (
        <Row gap="sm" wrap style={styles.inset}>
          {draft.photos.map((photo) => (
            <Pressable
              key={photo.attachmentId}
              aria-label={t('composer.removePhoto')}
              feedback="dim"
              onPress={() => draft.removePhoto(photo)}
            >
              <LocalPhotoImage aria-hidden photo={photo} style={styles.thumbnail} />
              <View style={styles.removeMark}>
                <Icon name="close-circle" />
              </View>
            </Pressable>
          ))}
        </Row>
      )}
      {draft.isTooLong && (
        <Text role="alert" variant="secondary" color="danger" style={styles.inset}>
          {t('composer.tooLong', { length: draft.text.trim().length, limit: LIMITS.messageTextLength })}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton icon="attach" color="textMuted" label={t('composer.attachPhoto')} onPress={draft.addPhotos} />
        <TextInput
          multiline
          numberOfLines={IS_WEB ? draft.text.split('\n').length : undefined}
          autoFocus={IS_WEB && isWideLayout}
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.textMuted}
          value={draft.text}
          onChangeText={draft.setText}
          onKeyPress={IS_WEB ? sendOnEnter : undefined}
          style={[styles.input, styles[getTextDirection(draft.text) ?? layoutDirection]]}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('composer.send')}
          disabled={!draft.canSend}
          onPress={draft.send}
        />
      </Row>
    </View>
  );
});
