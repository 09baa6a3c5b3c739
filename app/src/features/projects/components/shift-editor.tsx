import type { ReactNode } from 'react';
import { DateTimeField } from '@/components/ui/date-time-field';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Shift } from '../services/weekly-hours';

interface ShiftEditorProps {
  shift: Shift;
  onChange: (shift: Shift) => void;
  onRemove?: () => void;
}

export function ShiftEditor({ shift, onChange, onRemove }: ShiftEditorProps): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <Column gap="xs">
      <Row gap="xs">
        <DateTimeField
          flex
          isLabelHidden
          mode="time"
          label={t('hours.opens')}
          value={shift.open}
          onChange={(open) => onChange({ ...shift, open })}
        />
        <Text aria-hidden color="textMuted">
          –
        </Text>
        <DateTimeField
          flex
          isLabelHidden
          mode="time"
          label={t('hours.closes')}
          value={shift.close}
          onChange={(close) => onChange({ ...shift, close })}
        />
        {onRemove && (
          <IconButton icon="trash-outline" color="textMuted" label={t('hours.removeShift')} onPress={onRemove} />
        )}
      </Row>
      {shift.close < shift.open && (
        <Text variant="secondary" color="textMuted">
          {t('hours.closesNextDay')}
        </Text>
      )}
    </Column>
  );
}
