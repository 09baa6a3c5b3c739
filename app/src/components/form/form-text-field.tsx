import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { useFocusOnError, useFormField, useSubmitOnEnter } from './form-field.hook';

const LITERAL_INPUT = { direction: 'ltr', autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_KINDS = {
  text: {},
  email: { ...LITERAL_INPUT, inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
  phone: { ...LITERAL_INPUT, inputMode: 'tel', autoComplete: 'off' },
  identifier: { ...LITERAL_INPUT, autoComplete: 'off' },
} satisfies Record<string, Partial<TextFieldProps>>;

export interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> {
  name: string;
}

export function FormTextField({
  name,
  kind = 'text',
  ...props
}: FormTextFieldProps & { kind?: keyof typeof INPUT_KINDS }): ReactNode {
  const { value, onChange, error } = useFormField<string | null>(name);
  const submitProps = useSubmitOnEnter();
  const inputRef = useFocusOnError(name);
  return (
    <TextField
      {...submitProps}
      {...INPUT_KINDS[kind]}
      {...props}
      ref={inputRef}
      value={value ?? ''}
      onChangeText={onChange}
      error={error}
    />
  );
}
