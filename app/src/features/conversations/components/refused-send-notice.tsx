import { getMediaType, isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { copyText } from '@/components/ui/copy-text';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { confirmDiscardSends } from '../services/failed-sends';
import { useSendQueueStore } from '../services/send-queue.store';
import { useStyles } from './refused-send-notice.styles';

/** Shows the sends whose conversation the member can no longer open, one conversation at a time. */
export function RefusedSendNotice(): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const styles = useStyles();
  const projectId = useProject().id;
  const refusedSends = useSendQueueStore(
    useShallow(({ sends }) =>
      sends.filter((send) => send.projectId === projectId && send.failureReason === 'permission_denied'),
    ),
  );
  if (!refusedSends[0]) return null;

  const { conversationId, customerName } = refusedSends[0];
  const sends = refusedSends.filter((send) => send.conversationId === conversationId);
  const text = sends.flatMap((send) => send.text || []).join('\n');
  const fileLabels = sends.flatMap(({ files }) =>
    files.map(({ fileName, mime }) => fileName ?? t(`contentTypes.${getMediaType(mime)}`)),
  );
  const replyTitle = customerName
    ? t('refusedSend.namedTitle', { name: isolateText(customerName) })
    : t('refusedSend.title');
  return (
    <Notice
      variant="banner"
      tone="danger"
      title={sends.every(({ isNote }) => isNote) ? t('notes.refused') : replyTitle}
      message={t('refusedSend.reason')}
    >
      <Text variant="secondary" numberOfLines={4} selectable style={styles.text}>
        {[text, fileLabels.join(' · ')].join('\n').trim()}
      </Text>
      <Row wrap justify="flex-end">
        {text !== '' && (
          <Button variant="text" size="compact" label={t('refusedSend.copy')} onPress={() => copyText(text)} />
        )}
        <Button
          variant="dangerText"
          size="compact"
          label={t('common:actions.delete')}
          onPress={() => confirmDiscardSends(sends.map((send) => send.messageId))}
        />
      </Row>
    </Notice>
  );
}
