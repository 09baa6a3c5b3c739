import { getChannelStatus, type Channel, type ChannelStatus } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Tone } from '@/theme/theme';

const STATUS_BADGES: Record<ChannelStatus, { icon: IconName; tone: Tone }> = {
  connected: { icon: 'checkmark', tone: 'success' },
  awaiting_event: { icon: 'time-outline', tone: 'primary' },
  payment_missing: { icon: 'card-outline', tone: 'warning' },
  disconnected: { icon: 'unlink-outline', tone: 'neutral' },
  token_expired: { icon: 'alert-circle-outline', tone: 'danger' },
  access_revoked: { icon: 'alert-circle-outline', tone: 'danger' },
  number_not_registered: { icon: 'alert-circle-outline', tone: 'danger' },
  account_restricted: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function ChannelStatusBadge({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation('channels');
  const status = getChannelStatus(channel);
  return <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />;
}
