import { isolateText } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { confirmDiscardSends, getSendFailureText } from '@/features/conversations/services/failed-sends';
import { retrySend } from '@/features/conversations/services/send-queue.store';
import type { ActivityItem } from '@/features/conversations/services/thread-rows';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from './activity-entry.styles';
import { DaySeparator } from './day-separator';
import { MessageText } from './message-text';

function Note({ activity, send, author }: ActivityItem & { author: string }): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const { formatTime } = useProjectFormatters();
  const direction = useDirection();
  return (
    <View testID="note" style={useStyles().note}>
      <Row gap="xs">
        <Icon name="lock-closed" size={13} color="note" />
        <Text flex variant="caption" weight="semibold" color="note" direction={direction} numberOfLines={1}>
          {t('notes.heading', { author })}
        </Text>
        <Text variant="caption" color="note">
          {send && send.state !== 'stored' ? t('notes.unsaved') : formatTime(activity.createdAt)}
        </Text>
      </Row>
      <MessageText text={activity.text ?? ''} />
      {send?.failureReason && (
        <Row wrap justify="flex-end">
          <Text flex variant="caption" color="danger">
            {getSendFailureText(send.failureReason)}
          </Text>
          <Button variant="text" size="compact" label={t('messages.retry')} onPress={() => retrySend(send.messageId)} />
          <Button
            variant="dangerText"
            size="compact"
            label={t('common:actions.delete')}
            onPress={() => confirmDiscardSends([send.messageId])}
          />
        </Row>
      )}
    </View>
  );
}

/** A private note, or a line such as who closed the conversation. */
export const ActivityEntry = memo(function ActivityEntry({
  activity,
  send,
  startsDay,
  elementId,
}: ActivityItem & { startsDay: boolean; elementId: string }): ReactNode {
  const { type, actorUserId, assigneeId, createdAt } = activity;
  const { t } = useTranslation('conversations');
  const { formatTime } = useProjectFormatters();
  const direction = useDirection();
  const staffNames = useStaffNames();
  const getName = (userId?: string | null): string =>
    isolateText(staffNames.get(userId ?? '') || t('messages.employee'));
  const names = { actor: getName(actorUserId), assignee: getName(assigneeId) };
  return (
    <View id={elementId} style={useStyles().entry}>
      {startsDay && <DaySeparator instant={createdAt} />}
      {type === 'note' ? (
        <Note activity={activity} send={send} author={names.actor} />
      ) : (
        <Text testID="thread-event" variant="caption" color="textMuted" align="center" direction={direction}>
          {t(`activities.${actorUserId ? type : 'closed_idle'}`, names)} · {formatTime(createdAt)}
        </Text>
      )}
    </View>
  );
});
