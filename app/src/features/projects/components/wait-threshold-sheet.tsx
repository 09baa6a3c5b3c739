import { MINUTE_MS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { FormNumberField } from '@/components/form/form-number-field';
import { FormSheet } from '@/components/form/form-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectForm } from '../hooks/project-form.hook';

const PRESET_THRESHOLDS_MIN = [5, 10, 15, 30, 60];

export function WaitThresholdSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const { formatDuration } = useFormatters();
  const form = useProjectForm({ waitThresholdMin: { label: t('waitThreshold.minutes') } });
  return (
    <FormSheet form={form} title={t('waitThreshold.title')} onClose={onClose}>
      <Text color="textMuted">{t('waitThreshold.description')}</Text>
      <FormNumberField isInteger name="waitThresholdMin" label={t('waitThreshold.minutes')} />
      <ChipRow wrap>
        {PRESET_THRESHOLDS_MIN.map((thresholdMin) => (
          <Chip
            key={thresholdMin}
            label={formatDuration(thresholdMin * MINUTE_MS)}
            isSelected={thresholdMin === form.values.waitThresholdMin}
            onPress={() => form.setFieldValue('waitThresholdMin', thresholdMin)}
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
