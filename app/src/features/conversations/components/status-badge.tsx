import type { Conversation } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useStyles } from './conversation-layout.styles';

const STATUS_APPEARANCE = {
  bot: { icon: 'sparkles', tone: 'assistant' },
  waiting: { icon: 'time-outline', tone: 'warning' },
  assigned: { icon: 'person', tone: 'primary' },
  closed: { icon: 'checkmark', tone: 'success' },
} as const;

/** The first word, with any title or first part of a compound name before it. */
const GIVEN_NAME = /^(?:(?:عبد|[أا]بو|[أا]م|\S+\.)\s+)*\S+/;

interface StatusBadgeProps {
  conversation: Conversation;
  /** Shows only the assignee's given name. */
  isCompact?: boolean;
}

export function StatusBadge({ conversation: { status, assigneeId }, isCompact }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const staffNames = useStaffNames();
  const assigneeName = status === 'assigned' && assigneeId ? staffNames.get(assigneeId) : undefined;
  return (
    <View style={styles.statusBadge}>
      <Badge
        {...STATUS_APPEARANCE[status]}
        label={(isCompact ? assigneeName?.match(GIVEN_NAME)?.[0] : assigneeName) || t(`statuses.${status}`)}
        testID="conversation-status"
      />
    </View>
  );
}
