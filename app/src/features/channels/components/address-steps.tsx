import { hasProvider, WEBHOOK_FIELDS, type ChannelKind, type ChannelSetup } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { CopyField } from '@/components/ui/copy-field';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ChatQrCode } from './chat-qr-code';
import { ExternalLinkButton } from './external-link-button';
import { SetupStep } from './setup-step';

/** The two steps that direct customers' messages to a channel. */
export function AddressSteps({ kind, setup }: { kind: ChannelKind; setup: ChannelSetup }): ReactNode {
  const { t } = useTranslation('channels');
  const { chatUrl = '', embedCode = '', webhookUrl = '', verifyToken = '' } = setup;
  if (!hasProvider(kind)) {
    return (
      <>
        <SetupStep number={2} title={t('setup.linkTitle')} description={t('setup.linkDescription')}>
          <CopyField label={t('setup.chatUrl')} isLabelHidden value={chatUrl} />
          <ExternalLinkButton label={t('setup.openChat')} url={chatUrl} />
          <ChatQrCode chatUrl={chatUrl} />
        </SetupStep>
        <SetupStep number={3} title={t('setup.embedTitle')} description={t('setup.embedDescription')}>
          <CopyField label={t('setup.embedCode')} isLabelHidden value={embedCode} />
        </SetupStep>
      </>
    );
  }
  return (
    <>
      <SetupStep number={2} title={t('setup.webhookTitle')} description={t(`${kind}.webhook`)}>
        <CopyField label={t('setup.webhookUrl')} value={webhookUrl} />
        <CopyField label={t('setup.verifyToken')} value={verifyToken} />
      </SetupStep>
      <SetupStep number={3} title={t('setup.fieldsTitle')} description={t('setup.fieldsDescription')}>
        <Row gap="sm" wrap>
          {WEBHOOK_FIELDS[kind].map((field) => (
            <Badge key={field} label={field} />
          ))}
        </Row>
      </SetupStep>
    </>
  );
}
