import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme.hook';
import { useDateTimeDisplay } from './date-time-display.hook';
import type { DateTimeFieldProps } from './date-time-field.types';
import { Field } from './field';
import { useStyles } from './field.styles';
import { Icon } from './icon';
import { Text } from './text';

/**
 * The browser formats its input in its own language, so the input is transparent over our text. Only a focused time
 * input is visible: a numeric date such as 01/10/2027 is ambiguous.
 */
export function DateTimeField({ mode, value, onChange, disabled, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const { colors, fonts, spacing, radius } = useTheme();
  const styles = useStyles();
  const { valueLabel, icon } = useDateTimeDisplay(mode, value);
  const [isFocused, setIsFocused] = useState(false);
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  const inputStyle: CSSProperties = {
    position: 'absolute',
    inset: 0,
    boxSizing: 'border-box',
    width: '100%',
    height: '100%',
    paddingInline: spacing.sm,
    border: 0,
    borderRadius: radius.control,
    outline: 0,
    background: colors.surface,
    color: colors.text,
    font: `15px ${fonts.regular}`,
    cursor: disabled ? 'default' : 'pointer',
    opacity: isFocused && mode === 'time' ? 1 : 0,
  };

  return (
    <Field {...fieldProps}>
      <View
        style={[
          styles.frame,
          disabled && styles.disabled,
          isFocused && styles.focused,
          Boolean(fieldProps.error) && styles.invalid,
        ]}
      >
        <Text aria-hidden flex color={disabled ? 'textMuted' : 'text'} numberOfLines={2}>
          {fieldProps.valueLabel ?? valueLabel}
        </Text>
        <Icon name={icon} size={18} color="textMuted" />
        <input
          required
          type={mode}
          dir="ltr"
          aria-label={fieldProps.label}
          aria-invalid={Boolean(fieldProps.error)}
          {...(mode === 'date' && { min: '2000-01-01', max: '2099-12-31' })}
          disabled={disabled}
          value={incompleteValue ?? value}
          onChange={({ target }) => {
            setIncompleteValue(target.validity.valid ? null : target.value);
            if (target.validity.valid) onChange(target.value);
          }}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setIncompleteValue(null);
          }}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}
