import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch';
import { showErrorToast } from '@/components/ui/toast.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useUpdateProfile } from '@/infrastructure/session/account.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';

const NOTIFICATION_SETTINGS = [
  { key: 'waitAlerts', icon: 'notifications-outline' },
  { key: 'waitAlertEmails', icon: 'mail-outline' },
] as const;

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { notificationSettings } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  return (
    <Section title={t('notifications.title')} description={t('notifications.description')}>
      <RowGroup>
        {NOTIFICATION_SETTINGS.map(({ key, icon }) => (
          <SwitchRow
            key={key}
            isInset
            icon={icon}
            label={t(`notifications.${key}`)}
            value={notificationSettings[key]}
            onValueChange={(isEnabled) =>
              updateProfile.mutate(
                { notificationSettings: { ...notificationSettings, [key]: isEnabled } },
                { onError: showErrorToast },
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
