import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useTheme } from '@/theme/theme.hook';

/** A banner that is shown during the grace period of the owner's account deletion. */
export function ProjectDeletionNotice(): ReactNode {
  const { t } = useTranslation('projects');
  const { spacing } = useTheme();
  const { formatDate } = useProjectFormatters();
  const { deletionScheduledAt } = useProject();
  if (!deletionScheduledAt) return null;
  return (
    <View style={{ marginBottom: spacing.sm }}>
      <Notice
        variant="banner"
        tone="danger"
        title={t('deletion.title', { date: formatDate(deletionScheduledAt, 'weekdayDayMonth') })}
        message={t('deletion.message')}
      />
    </View>
  );
}
