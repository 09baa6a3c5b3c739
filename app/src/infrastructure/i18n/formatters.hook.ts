import { getFormatters, type Formatters } from './formatters';
import { useLocale } from './locale.store';

export function useFormatters(): Formatters {
  return getFormatters(useLocale());
}
