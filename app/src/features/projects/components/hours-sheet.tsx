import type { HoursRange } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { useForm, type FormController } from '@/components/form/form.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectForm } from '../hooks/project-form.hook';
import { useWeeklyHoursFormatter } from '../hooks/shift-formatter.hook';
import { WeeklyHoursEditor } from './weekly-hours-editor';

const schema = OPERATIONS.createProject.input.pick({ hours: true });

interface HoursSheetProps {
  form: FormController<{ hours: HoursRange[] }>;
  onClose: () => void;
}

function HoursSheet({ form, onClose }: HoursSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <FormSheet form={form} title={t('hours.title')} onClose={onClose}>
      <WeeklyHoursEditor />
    </FormSheet>
  );
}

export function ProjectHoursSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const formatWeeklyHours = useWeeklyHoursFormatter();
  const form = useProjectForm({
    hours: {
      label: t('hours.title'),
      getItemKey: ({ day }) => day,
      format: ({ hours }) => formatWeeklyHours(hours),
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
