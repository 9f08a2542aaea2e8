import type { OrderStatus } from '@/services/generated';

import { ILLUSTRATIONS } from './illustrations';
import type { ColorName, GradientName } from './theme';

export type OrderAppearance = {
  gradient: GradientName;
  illustration: number;
  /** Null for an order that has left the sequence from received to collected. */
  progressColor: ColorName | null;
};

export const ORDER_APPEARANCES: Record<OrderStatus | 'expired', OrderAppearance> = {
  received: { gradient: 'primary', illustration: ILLUSTRATIONS.receipt, progressColor: 'primary' },
  preparing: {
    gradient: 'warning',
    illustration: ILLUSTRATIONS.cook,
    progressColor: 'warningIndicator',
  },
  ready: {
    gradient: 'success',
    illustration: ILLUSTRATIONS.bell,
    progressColor: 'successIndicator',
  },
  collected: {
    gradient: 'neutral',
    illustration: ILLUSTRATIONS.checkMark,
    progressColor: 'neutralIndicator',
  },
  cancelled: { gradient: 'danger', illustration: ILLUSTRATIONS.wastebasket, progressColor: null },
  no_show: { gradient: 'danger', illustration: ILLUSTRATIONS.alarmClock, progressColor: null },
  expired: { gradient: 'neutral', illustration: ILLUSTRATIONS.calendar, progressColor: null },
};
