import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { InlineControl } from '@/components/ui/inline-control';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { ProjectDeletionNotice } from './project-deletion-notice';

export function DeleteProjectSection(): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'deletion' });
  const project = useProject();
  const deletion = useOperation('deleteProject', { onError: showErrorToast });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle', { name: isolateText(project.name) }),
      message: t('confirmMessage'),
      confirmLabel: t('action'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({});
  }

  if (project.deletionScheduledAt) return <ProjectDeletionNotice variant="inline" />;
  return (
    <InlineControl>
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('action')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </InlineControl>
  );
}
