import { getLocalDate, type Staff, type StaffSchedule, type WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useEditForm } from '@/components/form/edit-form.hook';
import type { FormController } from '@/components/form/form.hook';
import { useWeeklyHoursFormatter } from '@/features/projects/hooks/shift-formatter.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { findLeastUsedColor } from '../services/staff-colors';
import { useStaffColorNames } from './staff-colors.hook';

const staffSchema = OPERATIONS.saveStaff.input.omit({ projectId: true });

type StaffValues = Required<Pick<Staff, 'displayName' | 'bookable' | 'color' | keyof StaffSchedule>>;

export function useStaffForm(
  staff: WithId<Staff> | undefined,
  onSaved?: (staffId: string) => void,
): FormController<StaffValues> {
  const { t } = useTranslation('appointments', { keyPrefix: 'staff' });
  const { formatLocalDate } = useFormatters();
  const formatWeeklyHours = useWeeklyHoursFormatter();
  const colorNames = useStaffColorNames();
  const { timezone } = useProject();
  const saveStaff = useOperation('saveStaff');
  return useEditForm({
    schema: staffSchema,
    record: staff,
    getValues: (record): StaffValues => ({
      displayName: record?.displayName ?? '',
      bookable: record?.bookable ?? true,
      color: record?.color ?? (staff && colorNames.get(staff.id)) ?? findLeastUsedColor(colorNames.values()),
      hours: record?.hours ?? null,
      // Saving drops the periods that have ended, so they never reach the limit.
      timeOff: record?.timeOff?.filter(({ to }) => to >= getLocalDate(new Date(), timezone)) ?? [],
    }),
    fields: {
      displayName: { label: t('name') },
      bookable: null,
      color: { label: t('color'), format: ({ color }) => (color ? t(`colors.${color}`) : '') },
      hours: { label: t('ownHours'), format: ({ hours }) => (hours ? formatWeeklyHours(hours) : t('clinicHoursHint')) },
      timeOff: {
        label: t('timeOff'),
        getItemKey: ({ from }) => from,
        format: ({ timeOff = [] }) =>
          timeOff.map(({ from, to }) => `${formatLocalDate(from)} – ${formatLocalDate(to)}`).join('\n'),
      },
    },
    errorFields: { staff_name_taken: 'displayName' },
    async onSubmit(input, { recordId: staffId }) {
      await saveStaff.mutateAsync({ ...input, staffId });
      onSaved?.(staffId);
    },
  });
}
