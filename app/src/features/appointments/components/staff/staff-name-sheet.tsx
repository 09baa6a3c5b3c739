import type { Staff, WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const staffNameSchema = OPERATIONS.saveStaff.input.pick({ displayName: true });

interface StaffNameSheetProps {
  /** The staff member to rename. Without it the sheet creates a bookable one. */
  staff?: WithId<Staff>;
  onSaved?: (staffId: string) => void;
  onClose: () => void;
}

export function StaffNameSheet({ staff, onSaved, onClose }: StaffNameSheetProps): ReactNode {
  const { t } = useTranslation('appointments');
  const saveStaff = useOperation('saveStaff');
  const [staffId] = useState(() => staff?.id ?? createId());
  const form = useForm({
    schema: staffNameSchema,
    initialValues: { displayName: staff?.displayName ?? '' },
    async onSubmit({ displayName }) {
      await saveStaff.mutateAsync({ staffId, displayName, bookable: staff?.bookable ?? true });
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
