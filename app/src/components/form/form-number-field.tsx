import { parseNumberInput } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { TextField } from '../ui/text-field';
import { useFocusOnError, useFormField, useSubmitOnEnter } from './form-field.hook';
import type { FormTextFieldProps } from './form-text-field';

/** The parsed number, or the typed text while it is empty, ambiguous or invalid. A number schema rejects the text. */
export type NumberFieldValue = number | string;

function toFieldValue(text: string): NumberFieldValue {
  const result = parseNumberInput(text);
  return result.status === 'valid' ? result.value : text;
}

export function FormNumberField({
  name,
  isInteger,
  ...props
}: FormTextFieldProps & { isInteger?: boolean }): ReactNode {
  const { value, onChange, error } = useFormField<NumberFieldValue | undefined>(name);
  const submitProps = useSubmitOnEnter();
  const inputRef = useFocusOnError(name);
  const [typedText, setTypedText] = useState('');
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      direction="ltr"
      isAlignedWithLabel
      autoComplete="off"
      {...submitProps}
      {...props}
      ref={inputRef}
      // Keeps text such as `12.` or `١٢`, unless the form has since changed the value.
      value={toFieldValue(typedText) === value ? typedText : String(value ?? '')}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(toFieldValue(text));
      }}
      error={error}
    />
  );
}
