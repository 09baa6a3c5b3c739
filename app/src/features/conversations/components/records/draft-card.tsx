import {
  calculateItemsTotal,
  isBusinessClosed,
  isolateText,
  MINUTE_MS,
  type AppointmentDraftDetails,
  type DraftSlot,
  type OrderDraftDetails,
  type RecordDraft,
} from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { DraftSlotButton } from '@/features/appointments/components/draft-slot-button';
import { useItemsSummary } from '@/features/orders/hooks/order-labels.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useStyles } from './draft-card.styles';

interface DetailsProps<Details> {
  draft: Details;
  onOpen: (slot?: DraftSlot) => void;
}

function OrderDetails({ draft, onOpen }: DetailsProps<OrderDraftDetails>): ReactNode {
  const { t } = useTranslation(['conversations', 'orders']);
  const { formatDate, formatTime, formatMoney } = useProjectFormatters();
  const { currency } = useProject();
  const { items, fulfillment } = draft;
  const dueAt = draft.dueAt ? new Date(draft.dueAt) : null;
  const labels = [
    ...(dueAt ? [formatDate(dueAt, 'weekdayDayMonth'), formatTime(dueAt)] : []),
    ...(fulfillment ? [t(`orders:fulfillments.${fulfillment}`)] : []),
  ];
  return (
    <>
      <Text direction={useDirection()}>{useItemsSummary(items)}</Text>
      {labels.length > 0 && <Text variant="secondary">{labels.join(' · ')}</Text>}
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="heading">{formatMoney(calculateItemsTotal(items, currency), currency)}</Text>
        <Button size="compact" label={t('recordDraft.review')} onPress={() => onOpen()} />
      </Row>
    </>
  );
}

function AppointmentDetails({ draft, onOpen }: DetailsProps<AppointmentDraftDetails>): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'recordDraft' });
  const { formatDuration } = useProjectFormatters();
  const direction = useDirection();
  const { service, durationMin, slots } = draft;
  return (
    <>
      {service ? (
        <Text direction={direction}>{`${isolateText(service)} · ${formatDuration(durationMin * MINUTE_MS)}`}</Text>
      ) : null}
      {slots.length === 0 && <Text variant="secondary">{t('noSlots')}</Text>}
      {slots.map((slot) => (
        <DraftSlotButton
          key={slot.start}
          slot={{ ...slot, start: new Date(slot.start), durationMin }}
          onPress={() => onOpen(slot)}
        />
      ))}
      <Button variant="text" size="compact" label={t('otherTime')} onPress={() => onOpen(slots[0])} />
    </>
  );
}

interface DraftCardProps extends DetailsProps<RecordDraft> {
  isOutdated: boolean;
  hasOpenRecord: boolean;
  isDismissing: boolean;
  onDismiss: () => void;
}

export function DraftCard({
  draft,
  isOutdated,
  hasOpenRecord,
  isDismissing,
  onDismiss,
  onOpen,
}: DraftCardProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'recordDraft' });
  const styles = useStyles();
  const project = useProject();
  const { formatList } = useProjectFormatters();
  const { items, date, time } = draft.request;
  const hasDefaults = draft.kind === 'orders' && (items.some(({ qty }) => qty === 0) || (date !== '' && time === ''));
  const dueAt = draft.kind === 'orders' ? draft.dueAt : undefined;
  // The closing time itself is a valid `dueAt`.
  const isDueWhileClosed =
    dueAt && [0, MINUTE_MS].every((offsetMs) => isBusinessClosed(new Date(Date.parse(dueAt) - offsetMs), project));
  const warnings = [
    hasOpenRecord && t(`openRecord.${draft.kind}.exists`),
    isOutdated && t('outdated'),
    hasDefaults && t('incomplete'),
    dueAt === null && (date || time) && t('duePassed'),
    isDueWhileClosed && t('dueClosed'),
    draft.unavailableNames.length > 0 && t('unavailable', { names: formatList(draft.unavailableNames) }),
  ].filter(Boolean);
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Column testID="record-draft" gap="xs" style={styles.card}>
        <Row gap="xs" style={styles.header}>
          <Icon name="sparkles" size={15} color="assistant" />
          <Text flex variant="secondary" weight="semibold" color="assistant">
            {t(`titles.${draft.kind}`)}
          </Text>
          <IconButton
            icon="close"
            color="assistant"
            label={t('dismiss')}
            isLoading={isDismissing}
            onPress={onDismiss}
          />
        </Row>
        {warnings.length > 0 && (
          <Text variant="secondary" color="warning">
            {warnings.join('\n')}
          </Text>
        )}
        {draft.kind === 'orders' ? (
          <OrderDetails draft={draft} onOpen={onOpen} />
        ) : (
          <AppointmentDetails draft={draft} onOpen={onOpen} />
        )}
      </Column>
    </ScrollView>
  );
}
