import { usePlatform } from '@/context/PlatformContext';
import type { DateRange } from '@/lib/dateRanges';
import { downloadOrdersCsv } from '@/services/reports';
import { downloadMenuCsv } from '@/services/staffMenu';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';

export function useExportMenu(): ApiMutation<void> {
  const { files } = usePlatform();
  return useApiMutation(
    async (api) => files.shareCsvFile('lunchbell-menu.csv', await downloadMenuCsv(api)),
    [],
    { onError: useErrorToast() },
  );
}

function buildOrdersFileName({ startDate, endDate }: DateRange): string {
  const dates = startDate === endDate ? startDate : `${startDate}-to-${endDate}`;
  return `lunchbell-orders-${dates}.csv`;
}

export function useExportOrders(): ApiMutation<DateRange> {
  const { files } = usePlatform();
  return useApiMutation(
    async (api, range) =>
      files.shareCsvFile(buildOrdersFileName(range), await downloadOrdersCsv(api, range)),
    [],
    { onError: useErrorToast() },
  );
}
