import type { HistoryImport } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Meter } from '@/components/ui/meter';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** Chunks are still being stored after Meta has posted the last one. */
const MAX_PENDING_PERCENT = 99;

export function HistoryImportNotice({
  historyImport: { state, percent },
}: {
  historyImport: HistoryImport;
}): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'history' });
  const { formatNumber } = useFormatters();
  if (state !== 'importing') return <Notice icon="chatbubbles-outline" message={t(state)} />;
  const value = Math.min(percent, MAX_PENDING_PERCENT);
  const title = t('importingTitle', { percent: formatNumber(value / 100, { style: 'percent' }) });
  return (
    <Column gap="sm">
      <Notice tone="primary" icon="cloud-download-outline" title={title} message={t('importing')} />
      <Meter value={value} limit={100} tone="primary" />
    </Column>
  );
}
