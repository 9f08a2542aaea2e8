import type { Schedule } from '@/lib/schedule/schedule';
import type { BulkAction, Order } from '@/services/generated';

import { describeNoShowRestriction } from './kitchenSchedule';

export type GroupActionName = 'start' | 'markReady' | 'markNoShow' | 'cancel';

/** `subject` is a phrase such as "12 orders". */
type GroupAction = {
  bulkAction: BulkAction;
  label: string;
  warning: string;
  describeCommand: (subject: string) => string;
  describeResult: (subject: string) => string;
};

export const GROUP_ACTIONS: Record<GroupActionName, GroupAction> = {
  start: {
    bulkAction: 'advance',
    label: 'Start all',
    warning: "Once an order is started, it can't be cancelled by you or the student.",
    describeCommand: (subject) => `Start ${subject}`,
    describeResult: (subject) => `${subject} started`,
  },
  markReady: {
    bulkAction: 'advance',
    label: 'Mark all ready',
    warning: "Students will see that their food is ready. This can't be undone.",
    describeCommand: (subject) => `Mark ${subject} ready`,
    describeResult: (subject) => `${subject} marked ready`,
  },
  markNoShow: {
    bulkAction: 'no_show',
    label: 'Mark all no-show',
    warning: "A no-show can't be collected or paid for afterwards.",
    describeCommand: (subject) => `Mark ${subject} no-show`,
    describeResult: (subject) => `${subject} marked no-show`,
  },
  cancel: {
    bulkAction: 'cancel',
    label: 'Cancel all',
    warning: "A cancelled order can't be brought back. Your reason shows on the student's ticket.",
    describeCommand: (subject) => `Cancel ${subject}`,
    describeResult: (subject) => `${subject} cancelled`,
  },
};

/** Returns the next step for a group of orders like `order`, or null if there is none yet. */
export function getNextGroupAction(
  order: Order,
  schedule: Schedule | null,
): GroupActionName | null {
  switch (order.status) {
    case 'received':
      return 'start';
    case 'preparing':
      return 'markReady';
    case 'ready':
      return describeNoShowRestriction(order, schedule) === null ? 'markNoShow' : null;
    default:
      return null;
  }
}
