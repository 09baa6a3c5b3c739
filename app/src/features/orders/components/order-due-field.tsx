import { getLocalDate, getLocalInstant, getLocalTime, type LocalDate } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { DayChips } from './day-chips';

/** The next full hour as `HH:mm`, without passing midnight. */
function getDefaultTime(timezone: string): string {
  const nextHour = Number.parseInt(getLocalTime(new Date(), timezone), 10) + 1;
  return nextHour < 24 ? `${nextHour}:00` : '23:59';
}

export function OrderDueField(): ReactNode {
  const { t } = useTranslation('orders');
  const { timezone } = useProject();
  const { value, onChange } = useFormField<string | null>('dueAt');
  const date = value && getLocalDate(new Date(value), timezone);
  const time = value && getLocalTime(new Date(value), timezone);

  function changeDueAt(nextDate: LocalDate, nextTime = time ?? getDefaultTime(timezone)): void {
    const [hour = 0, minute = 0] = nextTime.split(':').map(Number);
    onChange(getLocalInstant(nextDate, timezone, hour * 60 + minute).toISOString());
  }

  return (
    <Field label={t('due.label')} isOptional>
      <DayChips label={t('due.label')} value={date} onChange={changeDueAt} />
      {date && time ? (
        <Row gap="sm">
          <DateTimeField flex isLabelHidden mode="date" label={t('due.date')} value={date} onChange={changeDueAt} />
          <DateTimeField
            flex
            isLabelHidden
            mode="time"
            label={t('due.time')}
            value={time}
            onChange={(nextTime) => changeDueAt(date, nextTime)}
          />
          <IconButton icon="close" color="textMuted" label={t('due.clear')} onPress={() => onChange(null)} />
        </Row>
      ) : null}
    </Field>
  );
}
