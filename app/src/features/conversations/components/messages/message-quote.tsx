import type { Message } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from './message.styles';

type QuoteContent = Pick<Message, 'text' | 'contentType'> & { sentAt?: Date };

/** `message` is undefined if the quoted message is not among the loaded ones. */
export function MessageQuote({ message }: { message: QuoteContent | undefined }): ReactNode {
  const { t } = useTranslation('conversations');
  const { formatTime } = useProjectFormatters();
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="caption" weight="semibold" color="primary">
        {message?.sentAt
          ? t('messages.quote', { time: formatTime(message.sentAt) })
          : t(message ? 'messages.unsentQuote' : 'messages.earlierQuote')}
      </Text>
      {message && (
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {message.text || t(`contentTypes.${message.contentType}`)}
        </Text>
      )}
    </View>
  );
}
