import type { FieldProps } from './field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A wall-clock value without a timezone: `yyyy-MM-dd` for a date and `HH:mm` for a time. */
  value: string;
  /** Replaces the formatted `value`. */
  valueLabel?: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}
