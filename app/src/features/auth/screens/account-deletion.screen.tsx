import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getDeviceTimezone } from '@/infrastructure/i18n/device-timezone';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';
import { OnboardingLayout } from '../components/onboarding-layout';
import { OwnedProjectList } from '../components/owned-project-list';
import { SignedInAccount } from '../components/signed-in-account';

export function AccountDeletionScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { formatDate } = useFormatters();
  const { deletionScheduledAt } = useCurrentUser();
  const cancelDeletion = useOperation('cancelAccountDeletion');
  if (!deletionScheduledAt) return null;

  const date = formatDate(deletionScheduledAt, getDeviceTimezone(), 'weekdayDayMonth');
  return (
    <OnboardingLayout title={t('deletion.pendingTitle')} message={t('deletion.pendingMessage', { date })}>
      <OwnedProjectList />
      {cancelDeletion.error && <Notice tone="danger" message={getErrorMessage(cancelDeletion.error)} />}
      <Button
        label={t('deletion.cancel')}
        isLoading={cancelDeletion.isPending}
        onPress={() => cancelDeletion.mutate({})}
      />
      <SignedInAccount />
    </OnboardingLayout>
  );
}
