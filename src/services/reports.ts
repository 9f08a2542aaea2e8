import type { DateRange } from '@/lib/dateRanges';

import type { ApiClient } from './apiClient';
import type { SalesReport } from './generated';

export function fetchSalesReport(api: ApiClient, range: DateRange): Promise<SalesReport> {
  return api.request({ url: '/staff/reports/sales', params: range });
}

export function downloadOrdersCsv(api: ApiClient, range: DateRange): Promise<ArrayBuffer> {
  return api.downloadCsv({ url: '/staff/reports/orders', params: range });
}
