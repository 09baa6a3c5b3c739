import type { ReactNode } from 'react';
import { DateTimeField } from '../ui/date-time-field';
import type { DateTimeFieldProps } from '../ui/date-time-field.types';
import { useFormField } from './use-form-field.hook';

type FormDateTimeFieldProps = Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'> & { name: string };

export function FormDateTimeField({ name, ...props }: FormDateTimeFieldProps): ReactNode {
  const field = useFormField<string>(name);
  return <DateTimeField {...props} {...field} />;
}
