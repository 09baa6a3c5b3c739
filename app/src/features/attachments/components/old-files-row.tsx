import type { OldFileTotals } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useByteFormatter } from '../hooks/byte-formatter.hook';

interface OldFilesRowProps extends OldFileTotals {
  disabled: boolean;
  onDeletionStart: () => unknown;
}

export function OldFilesRow({
  olderThanDays,
  fileCount,
  byteCount,
  disabled,
  onDeletionStart,
}: OldFilesRowProps): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { formatNumber } = useFormatters();
  const formatBytes = useByteFormatter();
  const deletion = useOperation('deleteOldAttachments', { onSuccess: onDeletionStart, onError: showErrorToast });
  const values = {
    age: t(`oldFiles.ages.days${olderThanDays}`),
    files: t('oldFiles.fileCount', { count: fileCount, amount: formatNumber(fileCount) }),
    size: formatBytes(byteCount),
  };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('oldFiles.confirmTitle', values),
      message: t('oldFiles.confirmMessage', values),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ olderThanDays });
  }

  return (
    <ListRow
      title={t('oldFiles.olderThan', values)}
      subtitle={fileCount > 0 ? t('oldFiles.totals', values) : t('oldFiles.none')}
      actions={
        fileCount > 0 && (
          <Button
            variant="dangerText"
            size="compact"
            label={t('common:actions.delete')}
            accessibilityLabel={t('oldFiles.deleteLabel', values)}
            disabled={disabled}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        )
      }
    />
  );
}
