import { useNavigation } from '@react-navigation/native';
import {
  getGrantChanges,
  isolateText,
  type AuditEvent,
  type AuditEventType,
  type AuditIdentity,
  type Grant,
  type Permission,
} from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useCustomerDocument } from '@/features/customers/hooks/customer.hook';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import type { Tone } from '@/theme/theme';
import { useChannelListFormatter } from '../hooks/channel-list-formatter.hook';
import { AuditChangeLines } from './audit-change-lines';

const EVENT_TILES: Record<AuditEventType, { icon: IconName; tone: Tone }> = {
  project_created: { icon: 'flag-outline', tone: 'success' },
  project_deletion_scheduled: { icon: 'trash-outline', tone: 'danger' },
  project_deletion_cancelled: { icon: 'arrow-undo-outline', tone: 'success' },
  member_invited: { icon: 'mail-outline', tone: 'primary' },
  invitation_updated: { icon: 'options-outline', tone: 'primary' },
  invitation_resent: { icon: 'mail-outline', tone: 'primary' },
  invitation_revoked: { icon: 'close-circle-outline', tone: 'neutral' },
  invitation_voided: { icon: 'close-circle-outline', tone: 'neutral' },
  invitation_evicted: { icon: 'time-outline', tone: 'neutral' },
  invitation_accepted: { icon: 'person-add-outline', tone: 'success' },
  invitation_declined: { icon: 'close-circle-outline', tone: 'neutral' },
  member_updated: { icon: 'options-outline', tone: 'primary' },
  member_removed: { icon: 'person-remove-outline', tone: 'danger' },
  member_left: { icon: 'exit-outline', tone: 'neutral' },
  ownership_transferred: { icon: 'key-outline', tone: 'warning' },
  ai_consent_granted: { icon: 'sparkles', tone: 'assistant' },
  ai_consent_withdrawn: { icon: 'sparkles-outline', tone: 'danger' },
  member_ai_consent_granted: { icon: 'sparkles', tone: 'assistant' },
  member_ai_consent_withdrawn: { icon: 'sparkles-outline', tone: 'neutral' },
  reminders_enabled: { icon: 'notifications-outline', tone: 'success' },
  reminders_disabled: { icon: 'notifications-off-outline', tone: 'neutral' },
  old_attachments_deleted: { icon: 'trash-outline', tone: 'danger' },
  channel_connected: { icon: 'link-outline', tone: 'success' },
  channel_disconnected: { icon: 'unlink-outline', tone: 'danger' },
  channel_assistant_enabled: { icon: 'sparkles', tone: 'assistant' },
  channel_assistant_disabled: { icon: 'sparkles-outline', tone: 'neutral' },
  business_details_updated: { icon: 'storefront-outline', tone: 'primary' },
  business_hours_updated: { icon: 'time-outline', tone: 'primary' },
  business_info_updated: { icon: 'document-text-outline', tone: 'primary' },
  faq_entry_added: { icon: 'help-circle-outline', tone: 'success' },
  faq_entry_updated: { icon: 'help-circle-outline', tone: 'primary' },
  faq_entry_deleted: { icon: 'trash-outline', tone: 'danger' },
  faq_imported: { icon: 'download-outline', tone: 'primary' },
  catalog_item_added: { icon: 'pricetags-outline', tone: 'success' },
  catalog_item_updated: { icon: 'pricetags-outline', tone: 'primary' },
  catalog_item_deleted: { icon: 'trash-outline', tone: 'danger' },
  orders_exported: { icon: 'share-outline', tone: 'warning' },
  appointments_exported: { icon: 'share-outline', tone: 'warning' },
  customers_exported: { icon: 'share-outline', tone: 'warning' },
  customer_blocked: { icon: 'ban-outline', tone: 'danger' },
  customer_unblocked: { icon: 'arrow-undo-outline', tone: 'neutral' },
  customers_merged: { icon: 'git-merge-outline', tone: 'primary' },
  customer_erased: { icon: 'trash-outline', tone: 'danger' },
  saved_reply_added: { icon: 'flash-outline', tone: 'success' },
  saved_reply_updated: { icon: 'flash-outline', tone: 'primary' },
  saved_reply_deleted: { icon: 'trash-outline', tone: 'danger' },
  catalog_imported: { icon: 'download-outline', tone: 'primary' },
};

const OFFER_EVENT_TYPES: AuditEventType[] = ['member_invited', 'invitation_updated', 'invitation_resent'];

function GrantChangeLines({ type, before, after }: Pick<AuditEvent, 'type' | 'before'> & { after: Grant }): ReactNode {
  const { t } = useTranslation('team');
  const { formatList } = useProjectFormatters();
  const formatChannels = useChannelListFormatter();
  const { added, removed, inboxScope, addsChannels, removesChannels } = getGrantChanges(before, after);
  const isChannelLimited = after.permissions.includes('inbox') && Boolean(before?.channelIds ?? after.channelIds);
  const formatPermissions = (permissions: Permission[]): string =>
    formatList(permissions.map((permission) => t(`permissions.${permission}.label`)));
  const addedLabel = t(OFFER_EVENT_TYPES.includes(type) ? 'audit.offered' : 'audit.added');
  const lines = [
    { label: addedLabel, color: 'success', text: formatPermissions(added) },
    { label: t('audit.removed'), color: 'danger', text: formatPermissions(removed) },
    { label: t('audit.scope'), color: 'textMuted', text: inboxScope && t(`scopes.${inboxScope}`) },
    {
      label: t('channels.label'),
      color: 'textMuted',
      text: isChannelLimited && (addsChannels || removesChannels) && formatChannels(after),
    },
  ] as const;
  return lines
    .filter(({ text }) => text)
    .map(({ label, color, text }) => (
      <Text key={label} variant="secondary" color={color}>
        {label}: {text}
      </Text>
    ));
}

/** Renders only for a member who may read the customer. */
function CustomerChip({ customerId }: { customerId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: customer } = useCustomerDocument(customerId);
  const title = useCustomerTitle(customer ?? { name: null, phone: null });
  if (!customer) return null;
  return (
    <Row>
      <Chip icon="person-outline" label={title} onPress={() => navigation.navigate('Customer', { customerId })} />
    </Row>
  );
}

interface AuditEventRowProps {
  event: AuditEvent;
  staffNames: ReadonlyMap<string, string>;
}

export function AuditEventRow({ event, staffNames }: AuditEventRowProps): ReactNode {
  const { t } = useTranslation('team');
  const direction = useDirection();
  const { formatDateTime, formatLocalDate } = useProjectFormatters();
  const getName = (userId: string, identity?: AuditIdentity | null): string =>
    (identity ? identity.name || identity.email : staffNames.get(userId)) || t('audit.formerMember');
  const actor = isolateText(getName(event.actorUserId, event.actor));
  // An export's label is its period, as two ISO dates.
  const subjectLabel = event.type.endsWith('_exported')
    ? event.subjectLabel?.replace(/\d{4}-\d{2}-\d{2}/g, (date) => formatLocalDate(date, 'dayMonthYear'))
    : event.subjectLabel;
  const subject = isolateText(event.subjectUserId ? getName(event.subjectUserId, event.subject) : (subjectLabel ?? ''));
  return (
    <ListRow leading={<IconTile {...EVENT_TILES[event.type]} />}>
      {/* A sentence can start with a name in the other script, so its direction is explicit. */}
      <Text direction={direction}>{t(`audit.events.${event.type}`, { actor, subject })}</Text>
      {event.after && <GrantChangeLines type={event.type} before={event.before} after={event.after} />}
      {event.customerId && <CustomerChip customerId={event.customerId} />}
      <AuditChangeLines event={event} />
      <Text variant="caption" color="textMuted" direction={direction}>
        {formatDateTime(event.createdAt)}
        {event.actor?.email ? ` · ${isolateLtr(event.actor.email)}` : null}
      </Text>
    </ListRow>
  );
}
