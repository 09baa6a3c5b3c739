import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';

export function ApprovalSummary({ approvedAt }: { approvedAt: Date }): ReactNode {
  const { t } = useTranslation('consent');
  const { formatDate } = useProjectFormatters();
  const name = useStaffNames().get(useProject().aiConsentUserId ?? '') || t('missing.unnamedOwner');
  return (
    <Notice
      tone="success"
      title={t('settings.approvedTitle')}
      message={t('settings.approvedBy', { name: isolateText(name), date: formatDate(approvedAt) })}
    />
  );
}
