import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { InlineControl } from '@/components/ui/inline-control';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { ImpactSummary } from './impact-summary';
import { PermissionList } from './permission-list';

/** The user's own permissions in the current project, and the action to leave it. */
export function LeaveProjectSection(): ReactNode {
  const { t } = useTranslation('team');
  const member = useMember();
  const { data: channels } = useChannels();
  const projectName = isolateText(useProject().name);
  const impactRequest = useOperation('getMemberImpact');
  const departure = useOperation('leaveProject');

  async function leaveProject(): Promise<void> {
    const impact = await impactRequest.mutateAsync({ memberId: member.id });
    const isConfirmed = await requestConfirmation({
      title: t('leave.title', { projectName }),
      message: t('leave.message'),
      details: <ImpactSummary impact={impact} />,
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await departure.mutateAsync({});
  }

  return (
    <Section title={t('leave.section', { projectName })}>
      {member.role === 'owner' ? (
        <Notice icon="key-outline" message={t('leave.ownerHint')} />
      ) : (
        <>
          <Card>
            <PermissionList grant={member} channels={channels} />
          </Card>
          <InlineControl>
            <Button
              variant="dangerOutline"
              icon="exit-outline"
              label={t('leave.action')}
              isLoading={impactRequest.isPending || departure.isPending}
              onPress={() => leaveProject().catch(showErrorToast)}
            />
          </InlineControl>
        </>
      )}
    </Section>
  );
}
