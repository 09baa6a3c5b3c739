import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import type { BulkSelection } from '@/features/conversations/hooks/bulk-selection.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function BulkSelectionButton({ selection }: { selection: BulkSelection }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'bulk' });
  return selection.sequencesById ? (
    <IconButton icon="close" label={t('cancel')} onPress={selection.endSelection} />
  ) : (
    <IconButton icon="checkbox-outline" label={t('start')} onPress={() => selection.selectRows([])} />
  );
}
