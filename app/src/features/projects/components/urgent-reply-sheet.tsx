import { getUrgentReply } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useProjectForm } from '../hooks/project-form.hook';

export function UrgentReplySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'urgentReply' });
  const { type } = useProject();
  const form = useProjectForm(
    { urgentReply: { label: t('title') } },
    { getValues: (project) => ({ urgentReply: getUrgentReply(project) }) },
  );
  return (
    <FormSheet form={form} title={t('title')} onClose={onClose}>
      <Text color="textMuted">{t('description')}</Text>
      <FormTextField
        multiline
        isLabelHidden
        name="urgentReply"
        label={t('title')}
        hint={t(`hints.${type}`)}
        lineCount={5}
      />
    </FormSheet>
  );
}
