import { useIsFocused } from '@react-navigation/native';
import type { OperationError, OperationOutput, PeriodDays } from '@tafaddal/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { useOperationQuery, type OperationVariables } from '@/infrastructure/api/operation.hook';

/** Analytics and Performance show the same period. */
export const usePeriodStore = create<{ periodDays: PeriodDays }>(() => ({ periodDays: 7 }));

export function useReport<Name extends 'getAnalytics' | 'getPerformance' | 'getSales' | 'getVisits'>(
  name: Name,
  enabled = true,
): UseQueryResult<OperationOutput<Name>, OperationError> {
  // A tab stays mounted, so the query subscribes on focus to refresh its report.
  return useOperationQuery(name, usePeriodStore() as OperationVariables<Name>, {
    enabled,
    subscribed: useIsFocused(),
    meta: { isPersisted: true },
  });
}
