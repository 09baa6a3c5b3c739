import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectForm } from '../hooks/project-form.hook';

export function BusinessInfoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const form = useProjectForm({ businessInfo: { label: t('businessInfo.title') } });
  return (
    <FormSheet form={form} title={t('businessInfo.title')} onClose={onClose}>
      <Notice tone="assistant" message={t('businessInfo.guidance')} />
      <FormTextField
        multiline
        isLabelHidden
        name="businessInfo"
        label={t('businessInfo.title')}
        placeholder={t('businessInfo.placeholder')}
        lineCount={14}
      />
    </FormSheet>
  );
}
