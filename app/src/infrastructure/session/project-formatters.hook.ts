import { useMemo } from 'react';
import type { Formatters } from '../i18n/formatters';
import { useFormatters } from '../i18n/formatters.hook';
import { useProject } from './session.hook';

interface BoundFormatters {
  formatTime(instant: Date): string;
  formatDate(instant: Date, style?: Parameters<Formatters['formatDate']>[2]): string;
  formatRelativeDay(instant: Date): string;
  formatTimestamp(instant: Date): string;
  formatDateTime(instant: Date): string;
  formatMoney(amount: number, currency?: string): string;
}

/** The formatters of the user's language, bound to the project's timezone and currency. */
export function useProjectFormatters(): Omit<Formatters, keyof BoundFormatters> & BoundFormatters {
  const formatters = useFormatters();
  const { timezone, currency } = useProject();
  return useMemo(
    () => ({
      ...formatters,
      formatTime: (instant) => formatters.formatTime(instant, timezone),
      formatDate: (instant, style) => formatters.formatDate(instant, timezone, style),
      formatRelativeDay: (instant) => formatters.formatRelativeDay(instant, timezone),
      formatTimestamp: (instant) => formatters.formatTimestamp(instant, timezone),
      formatDateTime: (instant) => formatters.formatDateTime(instant, timezone),
      formatMoney: (amount, amountCurrency = currency) => formatters.formatMoney(amount, amountCurrency),
    }),
    [formatters, timezone, currency],
  );
}
