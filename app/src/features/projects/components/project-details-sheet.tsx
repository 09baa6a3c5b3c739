import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useProjectForm } from '../hooks/project-form.hook';
import { useRegionLabels } from '../hooks/region-labels.hook';
import { RegionFields } from './region-fields';

export function ProjectDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const { type } = useProject();
  const { getTimezoneLabel, getCurrencyLabel } = useRegionLabels();
  const form = useProjectForm({
    name: { label: t('fields.name') },
    timezone: { label: t('fields.timezone'), format: (project) => getTimezoneLabel(project.timezone) },
    currency: { label: t('fields.currency'), format: (project) => getCurrencyLabel(project.currency) },
  });
  const { timezone, currency } = form.initialValues;
  return (
    <FormSheet form={form} title={t('settings.details')} onClose={onClose}>
      <FormTextField name="name" label={t('fields.name')} />
      <RegionFields />
      {form.values.timezone !== timezone && <Notice tone="warning" message={t('settings.timezoneWarning')} />}
      {form.values.currency !== currency && <Notice tone="warning" message={t(`settings.currencyWarning.${type}`)} />}
    </FormSheet>
  );
}
