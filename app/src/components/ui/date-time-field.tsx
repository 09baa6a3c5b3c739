import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Button } from './button';
import { useDateTimeDisplay } from './date-time-display.hook';
import type { DateTimeFieldProps } from './date-time-field.types';
import { MenuPanel } from './menu-panel';
import { PickerField } from './picker-field';
import { Column, Row } from './stack';

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const display = useDateTimeDisplay(mode, value);
  const [isOpen, setIsOpen] = useState(false);

  // The picker runs in UTC, so that the device's timezone and clock changes cannot shift a wall-clock value.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2024-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  };

  return (
    <>
      <PickerField
        {...display}
        {...fieldProps}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(pickerProps) : setIsOpen(true))}
      />
      {isOpen && (
        <MenuPanel title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <Row justify="center">
            <DateTimePicker {...pickerProps} locale={locale} display={mode === 'date' ? 'inline' : 'spinner'} />
          </Row>
          <Column padding="lg">
            <Button label={t('actions.done')} onPress={() => setIsOpen(false)} />
          </Column>
        </MenuPanel>
      )}
    </>
  );
}
