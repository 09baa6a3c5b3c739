import type { HoursRange } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { getShifts, WEEK_DAYS } from '../services/weekly-hours';
import { DayHoursEditor } from './day-hours-editor';

/** Edits the field `hours` of the enclosing form. */
export function WeeklyHoursEditor({ days = WEEK_DAYS }: { days?: number[] }): ReactNode {
  const { t } = useTranslation('projects');
  const { value: hours, onChange } = useFormField<HoursRange[]>('hours');
  const [expandedDay, setExpandedDay] = useState(days.find((day) => getShifts(hours, day).length > 0));
  return (
    <Column>
      <Text variant="secondary" color="textMuted">
        {t('hours.editorHint')}
      </Text>
      {days.map((day) => (
        <DayHoursEditor
          key={day}
          day={day}
          hours={hours}
          onChange={onChange}
          isExpanded={day === expandedDay}
          onExpandedChange={(isExpanded) => setExpandedDay(isExpanded ? day : undefined)}
        />
      ))}
    </Column>
  );
}
