import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { getInputDirection, type Direction } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTheme } from '@/theme/theme.hook';
import { Field, type FieldProps } from './field';
import { useStyles } from './field.styles';
import { useOptimisticText } from './optimistic-text.hook';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** `ltr` for addresses, phone numbers and codes. Defaults to the direction of the first letter. */
  direction?: Direction;
  /** Puts the text under its label whatever its `direction`. */
  isAlignedWithLabel?: boolean;
  /** The visible lines of a `multiline` field. */
  lineCount?: number;
  /** A unit such as a currency. */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  flex,
  direction,
  isAlignedWithLabel,
  lineCount = 4,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, spacing, typography } = useTheme();
  const styles = useStyles();
  const layoutDirection = useDirection();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const textBinding = useOptimisticText(inputProps);
  const isInvalid = Boolean(error);

  return (
    <Field {...{ label, isLabelHidden, isOptional, hint, error, flex, descriptionId }}>
      <View
        style={[
          styles.frame,
          inputProps.readOnly && styles.disabled,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          isInvalid && isFocused && styles.invalidFocused,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={error || hint ? descriptionId : undefined}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          {...textBinding}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[direction ?? getInputDirection(inputProps.value, layoutDirection)],
            isAlignedWithLabel && { textAlign: styles[layoutDirection].textAlign },
            inputProps.multiline && [
              styles.multiline,
              { minHeight: lineCount * typography.body.lineHeight + 2 * spacing.md },
            ],
          ]}
        />
        {suffix ? (
          <Text hasLimitedScale variant="secondary" color="textMuted">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
