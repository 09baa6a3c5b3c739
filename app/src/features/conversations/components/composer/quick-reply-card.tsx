import { getMediaType } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { QuickReply } from '@/features/conversations/services/quick-replies';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './composer-tools.styles';

interface QuickReplyCardProps {
  reply: QuickReply;
  /** Whether Enter inserts this reply. */
  isActive: boolean;
  onInsert: () => void;
  onSend: () => void;
}

export function QuickReplyCard({ reply, isActive, onInsert, onSend }: QuickReplyCardProps): ReactNode {
  const { t } = useTranslation(['savedReplies', 'conversations']);
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { source, title, text, attachment, isSendable } = reply;
  const fileColor = isSendable ? 'textMuted' : 'warning';
  return (
    <View style={[styles.replyCard, isWideLayout ? styles.gridCard : styles.stripCard, isActive && styles.activeCard]}>
      <Pressable onPress={onInsert} style={styles.replyText}>
        <Row gap="xs">
          <Icon name={source === 'faq' ? 'help-circle-outline' : 'flash-outline'} size={14} color="primary" />
          <Text variant="secondary" weight="semibold" color="primary" numberOfLines={1} style={styles.shrinkingText}>
            {title}
          </Text>
        </Row>
        {text !== '' && (
          <Text variant="secondary" numberOfLines={attachment ? 1 : 2}>
            {text}
          </Text>
        )}
        {attachment && (
          <Row gap="xs">
            <Icon name="attach" size={14} color={fileColor} />
            <Text variant="caption" color={fileColor} numberOfLines={1} style={styles.shrinkingText}>
              {isSendable
                ? (attachment.fileName ?? t(`conversations:contentTypes.${getMediaType(attachment.mime)}`))
                : t('panel.fileRefused')}
            </Text>
          </Row>
        )}
      </Pressable>
      <IconButton
        variant="tinted"
        icon="send"
        label={t('panel.send', { title })}
        disabled={!isSendable}
        onPress={onSend}
      />
    </View>
  );
}
