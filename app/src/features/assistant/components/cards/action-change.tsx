import { deserializeSlot, isolateText, type ActionProposal, type AppointmentSlot } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTimeRangeLabel } from '@/features/appointments/hooks/appointment-labels.hook';
import { OrderStatusBadge } from '@/features/orders/components/order-status-badge';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from '../assistant.styles';

function SlotRow({ slot, side }: { slot: AppointmentSlot; side?: 'before' | 'after' }): ReactNode {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const day = useProjectFormatters().formatDate(slot.start, 'weekdayDayMonth');
  const timeRange = useTimeRangeLabel(slot);
  const staffName = useStaffNames().get(slot.staffId);
  return (
    <Row gap="sm" align="baseline">
      {side && (
        <Text variant="secondary" color="textMuted" style={styles.slotLabel}>
          {t(`action.${side}`)}
        </Text>
      )}
      <Column flex>
        {side === 'before' ? <Text color="textMuted">{timeRange}</Text> : <Text variant="label">{timeRange}</Text>}
        <Text variant="secondary" color={side === 'before' ? 'textMuted' : 'text'}>
          {staffName ? `${day} · ${isolateText(staffName)}` : day}
        </Text>
      </Column>
    </Row>
  );
}

/** The values before and after the action. */
export function ActionChange({ action: { kind, payload } }: { action: ActionProposal }): ReactNode {
  const { t } = useTranslation('assistant');
  switch (kind) {
    case 'update_order':
      return (
        <Row gap="sm" wrap>
          <OrderStatusBadge status={payload.before} />
          <Icon name="arrow-forward" size={16} label={t('action.after')} />
          <OrderStatusBadge status={payload.after} />
        </Row>
      );
    case 'create_appointment':
      return <SlotRow slot={deserializeSlot(payload.after)} />;
    case 'move_appointment':
      return (
        <>
          <SlotRow slot={deserializeSlot(payload.before)} side="before" />
          <SlotRow slot={deserializeSlot(payload.after)} side="after" />
        </>
      );
    case 'cancel_appointment':
      return <SlotRow slot={deserializeSlot(payload.before)} />;
    case 'send_message':
      return (
        <Card>
          <Text selectable>{payload.text}</Text>
        </Card>
      );
  }
}
