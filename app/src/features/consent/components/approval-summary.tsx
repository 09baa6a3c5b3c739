import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/notice';
import { useStaffNames } from '../../../infrastructure/session/directory.hook';
import { useProjectFormatters } from '../../../infrastructure/session/project-formatters.hook';
import { useProject } from '../../../infrastructure/session/session.hook';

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
