import type { Grant, Permission } from '@tafaddal/domain';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannelListFormatter } from './channel-list-formatter.hook';

/** Returns a function that lists a grant's permissions in one line. */
export function useGrantFormatter(): (grant: Grant) => string {
  const { t } = useTranslation('team');
  const { formatList } = useFormatters();
  const formatChannels = useChannelListFormatter();

  function getLabel(grant: Grant, permission: Permission): string {
    if (permission !== 'inbox') return t(`permissions.${permission}.label`);
    const label = t(grant.inboxScope === 'assigned' ? 'list.assignedInbox' : 'permissions.inbox.label');
    return grant.channelIds ? `${label} (${formatChannels(grant)})` : label;
  }

  return (grant) =>
    formatList(grant.permissions.map((permission) => getLabel(grant, permission))) || t('list.noPermissions');
}
