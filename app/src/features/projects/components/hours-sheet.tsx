import type { HoursRange } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { useForm, type FormController } from '@/components/form/form.hook';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectForm } from '../hooks/project-form.hook';
import { useShiftFormatter } from '../hooks/shift-formatter.hook';
import { getShifts, WEEK_DAYS } from '../services/weekly-hours';
import { DayHoursEditor } from './day-hours-editor';

const schema = OPERATIONS.createProject.input.pick({ hours: true });

interface HoursSheetProps {
  form: FormController<{ hours: HoursRange[] }>;
  onClose: () => void;
}

function HoursSheet({ form, onClose }: HoursSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  const { hours } = form.values;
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
            hours={hours}
            onChange={(nextHours) => form.setFieldValue('hours', nextHours)}
            isExpanded={day === expandedDay}
            onExpandedChange={(isExpanded) => setExpandedDay(isExpanded ? day : undefined)}
          />
        ))}
      </Column>
    </FormSheet>
  );
}

export function ProjectHoursSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const { formatWeekday } = useFormatters();
  const formatShifts = useShiftFormatter();
  const form = useProjectForm({
    hours: {
      label: t('hours.title'),
      getItemKey: ({ day }) => day,
      format: ({ hours }) =>
        WEEK_DAYS.map((day) => `${formatWeekday(day)}: ${formatShifts(getShifts(hours, day))}`).join('\n'),
    },
  });
  return <HoursSheet form={form} onClose={onClose} />;
}

interface DraftHoursSheetProps {
  hours: HoursRange[];
  onSave: (changes: { hours: HoursRange[] }) => Promise<unknown>;
  onClose: () => void;
}

/** Edits the `hours` of another form, and stores nothing. */
export function DraftHoursSheet({ hours, onSave, onClose }: DraftHoursSheetProps): ReactNode {
  const form = useForm({ schema, initialValues: { hours }, onSubmit: (changes) => onSave(changes) });
  return <HoursSheet form={form} onClose={onClose} />;
}
