import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useDisplayNameForm } from '@/features/auth/hooks/display-name-form.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useDisplayNameForm();
  return (
    <FormSheet form={form} title={t('editName')} onClose={onClose}>
      <FormTextField
        autoFocus
        name="displayName"
        label={t('auth:displayName.label')}
        hint={t('auth:displayName.message')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
