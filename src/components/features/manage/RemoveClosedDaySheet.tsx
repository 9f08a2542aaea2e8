import type { ReactNode } from 'react';

import { DeleteSheet } from '@/components/layout/DeleteSheet';
import { useDeleteClosedDay } from '@/hooks/useStaffSchedule';
import { formatDateRange } from '@/lib/dateRanges';
import type { ClosedDay } from '@/services/generated';

type RemoveClosedDaySheetProps = { closedDay: ClosedDay; onClose: () => void };

export function RemoveClosedDaySheet({ closedDay, onClose }: RemoveClosedDaySheetProps): ReactNode {
  const deleteMutation = useDeleteClosedDay();
  const dates = formatDateRange(closedDay);
  return (
    <DeleteSheet
      title={`Reopen ${dates}?`}
      message={`“${closedDay.reason}” comes off the list, and students can order as usual.`}
      confirmLabel="Reopen"
      successMessage={`Reopened ${dates}`}
      mutation={deleteMutation}
      variables={closedDay.id}
      onDeleted={onClose}
      onClose={onClose}
    />
  );
}
