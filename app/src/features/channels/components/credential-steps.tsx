import { CHANNEL_CAPABILITIES, type MetaChannelKind } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ExternalLinkButton } from './external-link-button';
import { SetupStep } from './setup-step';

const META_DASHBOARD_URL = 'https://developers.facebook.com/apps';

export function CredentialSteps({
  kind,
  isReconnecting,
}: {
  kind: MetaChannelKind;
  isReconnecting: boolean;
}): ReactNode {
  const { t } = useTranslation('channels');
  return (
    <>
      {!isReconnecting && <Notice tone="warning" message={t(`${kind}.manualWarning`)} />}
      <SetupStep number={1} title={t('form.appTitle')} description={isReconnecting ? undefined : t(`${kind}.app`)}>
        <ExternalLinkButton label={t('form.openDashboard')} url={META_DASHBOARD_URL} />
      </SetupStep>
      <SetupStep number={2} title={t('form.idTitle')} description={t(`${kind}.id`)}>
        <FormTextField
          name="externalId"
          kind="identifier"
          inputMode="numeric"
          label={t(`${kind}.externalId`)}
          readOnly={isReconnecting}
        />
        {CHANNEL_CAPABILITIES[kind].credentials.includes('businessAccountId') && (
          <FormTextField
            name="businessAccountId"
            kind="identifier"
            inputMode="numeric"
            label={t('form.businessAccountId')}
          />
        )}
      </SetupStep>
      <SetupStep number={3} title={t('form.tokenTitle')} description={t(`${kind}.token`)}>
        <FormTextField name="accessToken" kind="identifier" secureTextEntry label={t('form.accessToken')} />
      </SetupStep>
      <SetupStep number={4} isLast title={t('form.secretTitle')} description={t(`${kind}.secret`)}>
        <FormTextField name="appSecret" kind="identifier" secureTextEntry label={t('form.appSecret')} />
      </SetupStep>
      <Notice icon="lock-closed-outline" message={t('form.secretsNotice')} />
    </>
  );
}
