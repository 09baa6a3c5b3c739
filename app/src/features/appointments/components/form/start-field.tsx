import { getLocalDate, getLocalInstant, getLocalTime, parseTimeOfDay, type LocalDate } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';

/** The form holds an ISO instant, because a wall-clock time is ambiguous on a day when the clock is set back. */
export function StartField(): ReactNode {
  const { t } = useTranslation('appointments');
  const { timezone } = useProject();
  const { formatLocalDate } = useProjectFormatters();
  const { value, onChange, error } = useFormField<string>('start');
  const start = new Date(value);
  const date = getLocalDate(start, timezone);
  const time = getLocalTime(start, timezone);

  function changeStart(nextDate: LocalDate, nextTime: string): void {
    onChange(getLocalInstant(nextDate, timezone, parseTimeOfDay(nextTime)).toISOString());
  }

  return (
    <Row gap="sm" align="flex-start">
      <DateTimeField
        flex
        mode="date"
        label={t('date')}
        hint={formatLocalDate(date, 'weekday')}
        value={date}
        onChange={(nextDate) => changeStart(nextDate, time)}
      />
      <DateTimeField
        flex
        mode="time"
        label={t('time')}
        error={error}
        value={time}
        onChange={(nextTime) => changeStart(date, nextTime)}
      />
    </Row>
  );
}
