import type { ReactNode } from 'react';
import { SelectField, type SelectFieldProps } from '../ui/select-field';
import { useFormField } from './form-field.hook';

type FormSelectFieldProps<Value> = Omit<SelectFieldProps<Value>, 'value' | 'onChange' | 'error'> & { name: string };

export function FormSelectField<Value extends string | number>({
  name,
  ...props
}: FormSelectFieldProps<Value>): ReactNode {
  const field = useFormField<Value>(name);
  return <SelectField {...props} {...field} />;
}
