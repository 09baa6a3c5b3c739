import type { HoursException, Project } from '@tafaddal/domain';
import { hoursExceptionSchema } from '@tafaddal/domain/schemas';
import { useEditForm } from '@/components/form/edit-form.hook';
import type { FormController } from '@/components/form/form.hook';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { addException, findCurrentVersion, hasSameDates, omitException } from '../services/hours-exceptions';
import { useWeeklyHoursFormatter } from './shift-formatter.hook';

export interface HoursExceptionDraft {
  initialValues: HoursException;
  /** The stored exception that the form replaces. */
  original?: HoursException;
  isPreset?: boolean;
}

/** Edits one exception, and keeps a colleague's changes to the others. */
export function useHoursExceptionForm({
  initialValues,
  original,
}: HoursExceptionDraft): FormController<HoursException> {
  const { t } = useTranslation('projects');
  const { formatLocalDate } = useFormatters();
  const formatWeeklyHours = useWeeklyHoursFormatter();
  const project = useProject();
  const saving = useOperation('updateProject', { onSuccess: () => showToast({ message: t('settings.saved') }) });

  const listOthers = (stored?: Project): HoursException[] => omitException(stored?.hoursExceptions ?? [], original);
  const getValues = (stored?: Project): HoursException =>
    (original && findCurrentVersion(stored?.hoursExceptions ?? [], original)) ?? initialValues;

  function getDatesMessage(values: HoursException): string | undefined {
    if (values.to < values.from) return t('exceptions.endsBeforeStart');
    const duplicate = listOthers(project).find((other) => hasSameDates(other, values));
    return duplicate && t('exceptions.sameDates', { name: duplicate.name });
  }

  return useEditForm({
    schema: hoursExceptionSchema,
    record: project,
    getValues,
    validate: (values) => ({ to: getDatesMessage(values) }),
    fields: {
      name: { label: t('exceptions.name') },
      from: { label: t('exceptions.from'), format: (stored) => formatLocalDate(getValues(stored).from) },
      to: { label: t('exceptions.to'), format: (stored) => formatLocalDate(getValues(stored).to) },
      hours: { label: t('hours.title'), format: (stored) => formatWeeklyHours(getValues(stored).hours) },
    },
    onSubmit: ({ expectedRevision, ...exception }, { record }) =>
      saving.mutateAsync({ expectedRevision, hoursExceptions: addException(listOthers(record), exception) }),
  });
}
