import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDateRange, type DateRange } from '@/lib/dateRanges';
import type { SalesReport } from '@/services/generated';
import { POLL_INTERVAL_MS } from '@/services/queryCache';
import { STAFF_REPORTS_QUERY_KEY } from '@/services/queryKeys';
import { fetchSalesReport } from '@/services/reports';

import { useApiClient } from './useApiClient';
import { useToday } from './useToday';

/** Polls while its screen is focused. The query is disabled while `range` is null. */
export function useSalesReport(range: DateRange | null): UseQueryResult<SalesReport> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...STAFF_REPORTS_QUERY_KEY, 'sales', range],
    queryFn: range ? () => fetchSalesReport(api, range) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useTodaySalesReport(): UseQueryResult<SalesReport> {
  const today = useToday();
  return useSalesReport(today === undefined ? null : getDateRange('day', today));
}
