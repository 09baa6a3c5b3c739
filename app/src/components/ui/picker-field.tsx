import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Field, type FieldProps } from './field';
import { useStyles } from './field.styles';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  onPress,
  disabled,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueLabel ?? placeholder ?? t('fields.select');
  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}: ${text}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.frame, disabled && styles.disabled, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text flex color={valueLabel && !disabled ? 'text' : 'textMuted'} numberOfLines={2}>
          {text}
        </Text>
        <Icon name={icon} size={18} color="textMuted" />
      </Pressable>
    </Field>
  );
}
