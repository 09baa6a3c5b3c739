import type { HoursRange } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { useForm } from '@/components/form/form.hook';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { getShifts, WEEK_DAYS } from '../services/weekly-hours';
import { DayHoursEditor } from './day-hours-editor';

const schema = OPERATIONS.createProject.input.pick({ hours: true });

interface HoursSheetProps {
  hours: HoursRange[];
  onSave: (changes: { hours: HoursRange[] }) => Promise<unknown>;
  onClose: () => void;
}

export function HoursSheet({ hours, onSave, onClose }: HoursSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  const form = useForm({ schema, initialValues: { hours }, onSubmit: (changes) => onSave(changes) });
  const [expandedDay, setExpandedDay] = useState(WEEK_DAYS.find((day) => getShifts(hours, day).length > 0));
  return (
    <FormSheet form={form} title={t('hours.title')} onClose={onClose}>
      <Column>
        <Text variant="secondary" color="textMuted">
          {t('hours.editorHint')}
        </Text>
        {WEEK_DAYS.map((day) => (
          <DayHoursEditor
            key={day}
            day={day}
            hours={form.values.hours}
            onChange={(nextHours) => form.setFieldValue('hours', nextHours)}
            isExpanded={day === expandedDay}
            onExpandedChange={(isExpanded) => setExpandedDay(isExpanded ? day : undefined)}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
