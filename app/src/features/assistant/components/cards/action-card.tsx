import { isolateText, type AssistantAction, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChannelIcon } from '@/components/ui/channel-icon';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useActionDecision } from '@/features/assistant/hooks/action-decision.hook';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { toOperationError } from '@/infrastructure/api/operation-error';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { ActionChange } from './action-change';
import { ActionResult } from './action-result';

interface ActionProps {
  action: WithId<AssistantAction>;
}

function ActionHeading({ action }: ActionProps): ReactNode {
  const { t } = useTranslation('assistant');
  const { formatTime } = useProjectFormatters();
  const { kind, payload } = action;
  const customerTitle = useCustomerTitle({ name: payload.customerName, phone: payload.customerPhone });
  const familyMember = 'familyMember' in payload && payload.familyMember;
  const description = t(`action.titles.${kind}`, {
    number: kind === 'update_order' ? payload.orderNumber : '',
    time: kind === 'move_appointment' ? formatTime(new Date(payload.after.start)) : '',
  });
  return (
    <Column>
      <Text variant="label">{familyMember ? `${familyMember} · ${customerTitle}` : customerTitle}</Text>
      <Row gap="xs">
        {kind === 'send_message' && <ChannelIcon kind={payload.channelKind} />}
        <Text flex variant="secondary" color="textMuted">
          {'service' in payload ? `${description} · ${isolateText(payload.service)}` : description}
        </Text>
      </Row>
    </Column>
  );
}

function ActionButtons({ action }: ActionProps): ReactNode {
  const { t } = useTranslation(['assistant', 'appointments', 'common']);
  const isOnline = useIsOnline();
  const { isConfirming, isCancelling, confirmAction, cancelAction } = useActionDecision(action.id);
  const warnings = 'warnings' in action.payload ? action.payload.warnings : undefined;
  return (
    <>
      {warnings?.map((warning) => (
        <Notice key={warning} tone="warning" message={t(`appointments:errors.${warning}`)} />
      ))}
      <Text variant="secondary" color="textMuted">
        {t(action.kind === 'send_message' ? 'action.messageNotice' : 'action.notice')}
      </Text>
      <Row gap="sm">
        <Button
          flex
          label={t('common:actions.confirm')}
          isLoading={isConfirming}
          disabled={!isOnline || isCancelling}
          onPress={confirmAction}
        />
        <Button
          flex
          variant="secondary"
          label={t(action.kind === 'cancel_appointment' ? 'action.keepAppointment' : 'common:actions.cancel')}
          isLoading={isCancelling}
          disabled={!isOnline || isConfirming}
          onPress={cancelAction}
        />
      </Row>
    </>
  );
}

export function ActionCard({ action }: ActionProps): ReactNode {
  const { t } = useTranslation('assistant');
  const { state, failureReason: reason } = action;
  return (
    <Card testID="action-card" variant={state === 'proposed' ? 'highlighted' : 'outlined'}>
      <ActionHeading action={action} />
      <ActionChange action={action} />
      {state === 'proposed' && <ActionButtons action={action} />}
      {state === 'done' && <ActionResult action={action} />}
      {state === 'cancelled' && (
        <Notice
          icon="close-circle-outline"
          message={t(action.kind === 'cancel_appointment' ? 'action.appointmentKept' : 'action.cancelled')}
        />
      )}
      {reason && <Notice tone="danger" message={getErrorMessage(toOperationError({ details: { reason } }))} />}
    </Card>
  );
}
