import { PERIOD_DAYS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { InlineControl } from '@/components/ui/inline-control';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { usePeriodStore } from '../hooks/report.hook';

export function PeriodPicker(): ReactNode {
  const { t } = useTranslation('analytics');
  return (
    <InlineControl>
      <SegmentedControl
        label={t('period')}
        options={PERIOD_DAYS.map((value) => ({ value, label: t(`periods.days${value}`) }))}
        value={usePeriodStore().periodDays}
        onChange={(periodDays) => usePeriodStore.setState({ periodDays })}
      />
    </InlineControl>
  );
}
