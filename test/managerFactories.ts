import { listDates } from '@/lib/dates';
import type { UploadFile } from '@/platform/types';
import type {
  MealWindow,
  MenuImportResult,
  MenuImportRow,
  SalesReport,
  WeeklySpecial,
} from '@/services/generated';

import { buildMenuItem } from './factories';
import { SERVICE_DATE } from './schoolTime';

export function buildUploadFile(name: string): UploadFile {
  return { name, buildFormData: () => new FormData() };
}

export function buildSpecial(fields: Partial<WeeklySpecial> = {}): WeeklySpecial {
  return {
    id: 'special',
    weekStart: '2027-01-11',
    weekday: 3,
    menuItemId: buildMenuItem().id,
    note: '',
    ...fields,
  };
}

export function buildMealWindow(fields: Partial<MealWindow> = {}): MealWindow {
  return {
    period: 'lunch',
    orderOpen: '06:00:00',
    orderCutoff: '11:15:00',
    pickupStart: '12:00:00',
    pickupEnd: '12:35:00',
    slotMinutes: null,
    slotCapacity: null,
    ...fields,
  };
}

export function buildImportRow(fields: Partial<MenuImportRow> = {}): MenuImportRow {
  return {
    rowNumber: 2,
    name: 'Lemonade',
    categoryName: 'Drinks',
    priceCents: 175,
    changes: [],
    ...fields,
  };
}

export function buildImportResult(fields: Partial<MenuImportResult> = {}): MenuImportResult {
  return { added: [], changed: [], unchanged: [], skipped: [], newCategories: [], ...fields };
}

export function buildSalesReport({
  startDate = SERVICE_DATE,
  endDate = SERVICE_DATE,
  ...fields
}: Partial<SalesReport> = {}): SalesReport {
  return {
    startDate,
    endDate,
    paidCents: 0,
    paidCentsByMethod: { cash: 0, card: 0, student_id: 0 },
    orderCount: 0,
    openCount: 0,
    expiredCount: 0,
    cancelledCount: 0,
    noShowCount: 0,
    collectedUnpaidCount: 0,
    collectedUnpaidCents: 0,
    readyOnTimeRatio: null,
    days: listDates(startDate, endDate).map((serviceDate) => ({
      serviceDate,
      orderCount: 0,
      paidCents: 0,
    })),
    bestSellers: [],
    ...fields,
  };
}
