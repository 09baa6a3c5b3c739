import type { Staff, WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const staffNameSchema = OPERATIONS.saveStaff.input.pick({ displayName: true, bookable: true });

interface StaffNameSheetProps {
  /** The staff member to rename. Without it the sheet creates a bookable one. */
  staff?: WithId<Staff>;
  onSaved?: (staffId: string) => void;
  onClose: () => void;
}

export function StaffNameSheet({ staff, onSaved, onClose }: StaffNameSheetProps): ReactNode {
  const { t } = useTranslation('appointments');
  const saveStaff = useOperation('saveStaff');
  const form = useEditForm({
    schema: staffNameSchema,
    record: staff,
    getValues: (record) => ({ displayName: record?.displayName ?? '', bookable: record?.bookable ?? true }),
    fields: { displayName: { label: t('staff.name') }, bookable: null },
    async onSubmit(input, { recordId: staffId }) {
      await saveStaff.mutateAsync({ ...input, staffId });
      onSaved?.(staffId);
    },
  });

  return (
    <FormSheet form={form} title={t(staff ? 'staff.rename' : 'staff.add')} onClose={onClose}>
      <FormTextField
        name="displayName"
        label={t('staff.name')}
        hint={t('staff.nameHint')}
        autoComplete="off"
        autoFocus
      />
    </FormSheet>
  );
}
