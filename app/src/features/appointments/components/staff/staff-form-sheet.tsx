import { getRevision, STAFF_COLOR_NAMES, type Staff, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DeleteButton } from '@/components/ui/delete-button';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch';
import { useStaffForm } from '@/features/appointments/hooks/staff-form.hook';
import { WeeklyHoursEditor } from '@/features/projects/components/weekly-hours-editor';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { StaffColorDot } from './staff-color-dot';
import { TimeOffEditor } from './time-off-editor';

interface StaffFormSheetProps {
  /** The staff member to edit. Without it the sheet creates a bookable one. */
  staff?: WithId<Staff>;
  onSaved?: (staffId: string) => void;
  onClose: () => void;
}

export function StaffFormSheet({ staff, onSaved, onClose }: StaffFormSheetProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'staff' });
  const form = useStaffForm(staff, onSaved);
  const deleteStaff = useOperation('deleteStaff');
  const [lastHours, setLastHours] = useState(useProject().hours);
  const { color, hours } = form.values;

  function setHasOwnHours(hasOwnHours: boolean): void {
    if (hours) setLastHours(hours);
    void form.setFieldValue('hours', hasOwnHours ? lastHours : null);
  }

  return (
    <FormSheet form={form} title={staff?.displayName ?? t('add')} onClose={onClose}>
      {!staff?.hasAccount && (
        <FormTextField
          name="displayName"
          label={t('name')}
          hint={t('nameHint')}
          autoComplete="off"
          autoFocus={!staff}
        />
      )}
      <Field label={t('color')}>
        <ChipRow wrap label={t('color')}>
          {STAFF_COLOR_NAMES.map((colorName) => (
            <Chip
              key={colorName}
              label={t(`colors.${colorName}`)}
              leading={<StaffColorDot colorName={colorName} />}
              isSelected={colorName === color}
              onPress={() => form.setFieldValue('color', colorName)}
            />
          ))}
        </ChipRow>
      </Field>
      <TimeOffEditor />
      <SwitchRow
        label={t('ownHours')}
        description={t(hours ? 'ownHoursHint' : 'clinicHoursHint')}
        value={hours !== null}
        onValueChange={setHasOwnHours}
      />
      {hours && <WeeklyHoursEditor />}
      {staff && !staff.hasAccount && (
        <DeleteButton
          label={t('delete')}
          confirmation={{ title: t('deleteTitle', { name: staff.displayName }), message: t('deleteMessage') }}
          onDelete={() => deleteStaff.mutateAsync({ staffId: staff.id, expectedRevision: getRevision(staff) })}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
