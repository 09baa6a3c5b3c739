import { isNotificationEnabled } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch';
import { showErrorToast } from '@/components/ui/toast.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useUpdateProfile } from '@/infrastructure/session/account.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';
import { DeviceRow } from './device-row';

const NOTIFICATION_SETTINGS = [
  { key: 'handovers', icon: 'hand-left-outline' },
  { key: 'assignments', icon: 'person-add-outline' },
  { key: 'messages', icon: 'chatbubble-outline' },
  { key: 'failedReplies', icon: 'alert-circle-outline' },
  { key: 'waitAlerts', icon: 'time-outline' },
  { key: 'waitAlertEmails', icon: 'mail-outline' },
] as const;

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'settings' });
  const { notificationSettings } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  return (
    <Section title={t('title')} description={t('description')}>
      <RowGroup>
        <DeviceRow />
      </RowGroup>
      <RowGroup>
        {NOTIFICATION_SETTINGS.map(({ key, icon }) => (
          <SwitchRow
            key={key}
            isInset
            icon={icon}
            label={t(key)}
            description={key === 'waitAlertEmails' ? t('waitAlertEmailsHint') : undefined}
            value={isNotificationEnabled(notificationSettings, key)}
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
