import { getChannelProblem, type Channel, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ExternalLinkButton } from './external-link-button';

const WHATSAPP_MANAGER_URL = 'https://business.facebook.com/wa/manage/home/';

function MissingPaymentNotice({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation('channels');
  const { mutate, isPending } = useOperation('checkChannel', {
    onSuccess: () => showToast({ message: t('payment.checked'), tone: 'neutral' }),
    onError: showErrorToast,
  });
  return (
    <Column gap="sm">
      <Notice tone="warning" title={t('status.payment_missing')} message={t('payment.message')} />
      <Row gap="sm" wrap>
        <ExternalLinkButton label={t('payment.open')} url={WHATSAPP_MANAGER_URL} />
        <Button
          label={t('payment.check')}
          variant="text"
          size="compact"
          isLoading={isPending}
          onPress={() => mutate({ channelId })}
        />
      </Row>
    </Column>
  );
}

/** What is wrong with `channel` and what to do. Renders nothing for a channel that works. */
export function ChannelProblem({ channel }: { channel: WithId<Channel> }): ReactNode {
  const { t } = useTranslation('channels');
  const problem = getChannelProblem(channel);
  return (
    <>
      {problem && (
        <Notice
          tone={problem === 'disconnected' ? 'neutral' : 'danger'}
          title={t(`status.${problem}`)}
          message={t(`problem.${problem}`)}
        />
      )}
      {channel.connected && channel.lacksPaymentMethod && <MissingPaymentNotice channelId={channel.id} />}
    </>
  );
}
