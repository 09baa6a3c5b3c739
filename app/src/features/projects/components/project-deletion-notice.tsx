import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import { useTheme } from '@/theme/theme.hook';

/** Shown during the grace period of the project's deletion, or of its owner's account's. */
export function ProjectDeletionNotice({ variant = 'banner' }: { variant?: 'banner' | 'inline' }): ReactNode {
  const { t } = useTranslation(['projects', 'auth']);
  const { spacing } = useTheme();
  const { formatDate } = useProjectFormatters();
  const { deletionScheduledAt } = useProject();
  const isOwner = useHasAccess('owner');
  const cancellation = useOperation('cancelProjectDeletion', { onError: showErrorToast });
  if (!deletionScheduledAt) return null;
  return (
    <View style={{ marginBottom: spacing.sm }}>
      <Notice
        variant={variant}
        tone="danger"
        title={t('deletion.title', { date: formatDate(deletionScheduledAt, 'weekdayDayMonth') })}
        message={t(isOwner ? 'deletion.ownerMessage' : 'deletion.message')}
      >
        {isOwner && (
          <Row style={{ marginVertical: spacing.sm }}>
            <Button
              variant="secondary"
              size="compact"
              label={t('auth:deletion.cancel')}
              isLoading={cancellation.isPending}
              onPress={() => cancellation.mutate({})}
            />
          </Row>
        )}
      </Notice>
    </View>
  );
}
