import { mergePassageTranslations } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectForm } from '../hooks/project-form.hook';
import { PassageList } from './passage-list';

export function BusinessInfoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const form = useProjectForm(
    { businessInfo: { label: t('businessInfo.title') }, passageTranslations: { label: t('businessInfo.translation') } },
    {
      getValues: ({ businessInfo }) => ({ businessInfo, passageTranslations: [] }),
      toInput: (values) => ({
        ...values,
        passageTranslations: mergePassageTranslations(values).filter(({ translation }) => translation?.trim()),
      }),
    },
  );
  return (
    <FormSheet form={form} title={t('businessInfo.title')} onClose={onClose}>
      <Notice tone="assistant" message={t('businessInfo.guidance')} />
      <FormTextField
        multiline
        isLabelHidden
        name="businessInfo"
        label={t('businessInfo.title')}
        placeholder={t('businessInfo.placeholder')}
        lineCount={10}
      />
      <PassageList businessInfo={form.values.businessInfo} />
    </FormSheet>
  );
}
