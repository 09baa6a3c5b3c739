import { hasAccess, type PushPayload } from '@tafaddal/domain';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { useDependencies } from '@/infrastructure/dependencies';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openProject } from '@/infrastructure/session/project-selection.store';
import { useCurrentUser, useMemberships, useOptionalProject } from '@/infrastructure/session/session.hook';

/** Registers with the push gateway and shows the alerts of the user's other projects. */
export function usePushNotifications(): void {
  const { t } = useTranslation('alerts');
  const { pushGateway } = useDependencies();
  const { id: userId, notificationSettings } = useCurrentUser();
  const memberships = useMemberships();
  const currentProject = useOptionalProject();

  const showNotification = useEffectEvent(({ projectId, title, body }: PushPayload) => {
    // WaitAlerts shows the current project's alerts from Firestore, whether or not their notifications arrive.
    if (projectId === currentProject?.id) return;
    if (!memberships.some((member) => member.projectId === projectId && hasAccess(member, 'inbox'))) return;
    const action = { label: t('open'), onPress: () => openProject(projectId, 'Waiting') };
    showToast({ tone: 'danger', icon: 'time-outline', message: `${title}: ${body}`, action });
  });

  useEffect(() => {
    if (!pushGateway || !notificationSettings.waitAlerts) return;
    // If the gateway refuses, alerts remain in-app only.
    pushGateway.register(userId).catch(() => null);
    return pushGateway.onNotification((payload) => showNotification(payload));
  }, [pushGateway, userId, notificationSettings.waitAlerts]);
}
