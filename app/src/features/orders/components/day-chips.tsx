import { addLocalDays, type LocalDate } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useToday } from '@/infrastructure/session/today.hook';

const DAY_COUNT = 7;

interface DayChipsProps {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
}

/** Today, tomorrow and the following weekdays. */
export function DayChips({ label, value, onChange }: DayChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addLocalDays(today, index));
  const relativeLabels = [t('days.today'), t('days.tomorrow')];
  return (
    <ChipRow label={label}>
      {dates.map((date, index) => (
        <Chip
          key={date}
          label={relativeLabels[index] ?? formatLocalDate(date, 'weekday')}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </ChipRow>
  );
}
