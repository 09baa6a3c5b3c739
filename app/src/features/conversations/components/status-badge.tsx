import type { Conversation } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { BlockedBadge } from '@/features/customers/components/blocked-badge';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { getGivenName } from '../services/given-name';
import { useStyles } from './conversation-layout.styles';

const STATUS_APPEARANCE = {
  bot: { icon: 'sparkles', tone: 'assistant' },
  waiting: { icon: 'time-outline', tone: 'warning' },
  assigned: { icon: 'person', tone: 'primary' },
  closed: { icon: 'checkmark', tone: 'success' },
} as const;

interface StatusBadgeProps {
  conversation: Conversation;
  /** Shows only the assignee's given name. */
  isCompact?: boolean;
}

export function StatusBadge({
  conversation: { status, assigneeId, isBlocked },
  isCompact,
}: StatusBadgeProps): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const staffNames = useStaffNames();
  if (isBlocked) return <BlockedBadge />;
  const assigneeName = status === 'assigned' && assigneeId ? staffNames.get(assigneeId) : undefined;
  return (
    <View style={styles.statusBadge}>
      <Badge
        {...STATUS_APPEARANCE[status]}
        label={(isCompact && assigneeName ? getGivenName(assigneeName) : assigneeName) || t(`statuses.${status}`)}
        testID="conversation-status"
      />
    </View>
  );
}
