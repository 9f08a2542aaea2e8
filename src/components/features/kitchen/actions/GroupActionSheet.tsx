import { useState, type ReactNode } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/context/ToastContext';
import { useUpdateOrdersInBulk } from '@/hooks/useStaffOrders';
import { GROUP_ACTIONS } from '@/lib/kitchen/groupActions';
import { formatCount } from '@/lib/text';
import { describeError } from '@/services/errorMessages';
import type { BulkOrderResult } from '@/services/generated';

import { CancellationSheet } from './CancellationSheet';
import { useOrderActions, type GroupActionRequest } from './OrderActionsContext';
import { SkippedOrdersSheet } from './SkippedOrdersSheet';

/** Confirms an action on `orders`, and offers to extend it to the rest of their list. */
export function GroupActionSheet({
  actionName,
  groupTitle,
  orders,
  displayedOrders,
}: GroupActionRequest): ReactNode {
  const { closeSheet } = useOrderActions();
  const { showToast } = useToast();
  const { mutate: updateOrders, data: result, error, isPending } = useUpdateOrdersInBulk();
  const [isExtended, setIsExtended] = useState(false);

  const { bulkAction, warning, describeCommand, describeResult } = GROUP_ACTIONS[actionName];
  const sameStatusOrders = displayedOrders.filter(({ status }) => status === orders[0]?.status);
  const otherOrderCount = sameStatusOrders.length - orders.length;
  const hasOtherDays = sameStatusOrders.some(
    ({ serviceDate }) => serviceDate !== orders[0]?.serviceDate,
  );
  const selectedOrders = isExtended ? sameStatusOrders : orders;
  const command = describeCommand(formatCount(selectedOrders.length, 'order'));

  function summarizeResult({ updated }: BulkOrderResult): string {
    return describeResult(formatCount(updated.length, 'order'));
  }

  function closeUnlessSkipped(bulkResult: BulkOrderResult): void {
    if (bulkResult.skipped.length > 0) return;
    closeSheet();
    showToast({ message: summarizeResult(bulkResult) });
  }

  if (result && result.skipped.length > 0) {
    return (
      <SkippedOrdersSheet
        summary={summarizeResult(result)}
        skippedOrders={result.skipped}
        onClose={closeSheet}
      />
    );
  }

  const ActionSheet = bulkAction === 'cancel' ? CancellationSheet : ConfirmSheet;
  return (
    <ActionSheet
      title={`${command}?`}
      message={groupTitle && !isExtended ? `${groupTitle}. ${warning}` : warning}
      confirmLabel={command}
      confirmVariant={bulkAction === 'advance' ? 'primary' : 'danger'}
      errorMessage={error && describeError(error)}
      isLoading={isPending}
      onConfirm={(reason?: string) =>
        updateOrders(
          { action: bulkAction, orders: selectedOrders, reason },
          { onSuccess: closeUnlessSkipped },
        )
      }
      onClose={closeSheet}
    >
      {otherOrderCount > 0 && (
        <CheckboxRow
          label={`Include other ${hasOtherDays ? 'days' : 'pickup times'} (${otherOrderCount} more)`}
          value={isExtended}
          onChange={setIsExtended}
        />
      )}
    </ActionSheet>
  );
}
