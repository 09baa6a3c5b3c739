import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { FormSelectField } from '@/components/form/form-select-field';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';
import { StaffNameSheet } from '../staff/staff-name-sheet';

export function StaffField(): ReactNode {
  const { t } = useTranslation('appointments');
  const { data: staff } = useStaff();
  const { value: staffId, onChange, error } = useFormField<string>('staffId');
  const [isAdding, setIsAdding] = useState(false);
  const options = sortStaffByName(staff ?? [])
    .filter(({ id, bookable }) => bookable || id === staffId)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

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
      {isAdding && <StaffNameSheet onSaved={onChange} onClose={() => setIsAdding(false)} />}
    </>
  );
}
