import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { ORDER_STATUS_LABELS, ORDER_STATUS_TONES } from '@/constants/labels';
import type { OrderStatus } from '@/services/generated';

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  return <Pill label={ORDER_STATUS_LABELS[status]} tone={ORDER_STATUS_TONES[status]} />;
}
