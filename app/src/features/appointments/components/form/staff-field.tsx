import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { FormSelectField } from '@/components/form/form-select-field';
import { Notice } from '@/components/ui/notice';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';
import { StaffColorDot } from '../staff/staff-color-dot';
import { StaffFormSheet } from '../staff/staff-form-sheet';

export function StaffField(): ReactNode {
  const { t } = useTranslation('appointments');
  const { data: staff } = useStaff();
  const { value: staffId, onChange, error } = useFormField<string>('staffId');
  const [isAdding, setIsAdding] = useState(false);
  const colorNames = useStaffColorNames();
  const options = sortStaffByName(staff ?? [])
    .filter(({ id, bookable }) => bookable || id === staffId)
    .map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      leading: <StaffColorDot colorName={colorNames.get(id)} />,
    }));

  return (
    <>
      {staff && options.length === 0 ? (
        <Notice
          tone={error ? 'danger' : 'warning'}
          message={t('staff.noneBookable')}
          action={{ label: t('staff.add'), onPress: () => setIsAdding(true) }}
        />
      ) : (
        <FormSelectField name="staffId" label={t('staffMember')} options={options} />
      )}
      {isAdding && <StaffFormSheet onSaved={onChange} onClose={() => setIsAdding(false)} />}
    </>
  );
}
