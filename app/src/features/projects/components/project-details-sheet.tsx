import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useProjectForm } from '../hooks/project-form.hook';
import { RegionFields } from './region-fields';

export function ProjectDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const { name, type, timezone, currency } = useProject();
  const form = useProjectForm({ name, timezone, currency });
  return (
    <FormSheet form={form} title={t('settings.details')} onClose={onClose}>
      <FormTextField name="name" label={t('fields.name')} />
      <RegionFields />
      {form.values.timezone !== timezone && <Notice tone="warning" message={t('settings.timezoneWarning')} />}
      {type === 'shop' && form.values.currency !== currency && (
        <Notice tone="warning" message={t('settings.currencyWarning')} />
      )}
    </FormSheet>
  );
}
