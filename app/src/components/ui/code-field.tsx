import { CODE_LENGTH, normalizeDigits } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CodeField as ConfirmationCodeField } from 'react-native-confirmation-code-field';
import { useStyles } from './code-field.styles';
import { Field, type FieldProps } from './field';
import { useStyles as useFieldStyles } from './field.styles';
import { Text } from './text';

/** The caret is always at the end, so digits that would overflow `currentCode` replace it. */
function getNextCode(currentCode: string, text: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isOverflowing = digits.length > CODE_LENGTH && digits.startsWith(currentCode);
  return digits.slice(isOverflowing ? currentCode.length : 0).slice(0, CODE_LENGTH);
}

interface CodeFieldProps extends FieldProps {
  value: string;
  /** Receives ASCII digits only, at most CODE_LENGTH of them. */
  onChangeText: (code: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function CodeField({
  value,
  onChangeText,
  onSubmitEditing,
  autoFocus,
  ...fieldProps
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isInvalid = Boolean(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <ConfirmationCodeField
        aria-label={fieldProps.label}
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(text) => onChangeText(getNextCode(value, text))}
        onSubmitEditing={onSubmitEditing}
        autoFocus={autoFocus}
        cellCount={CODE_LENGTH}
        // The default limit would truncate a pasted code that contains spaces.
        maxLength={undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        rootStyle={[styles.cells, { direction: 'ltr' }]}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[fieldStyles.frame, styles.cell, isInvalid && fieldStyles.invalid, isFocused && fieldStyles.focused]}
          >
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
    </Field>
  );
}
