import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ORDER_STATUS_LABELS } from '@/constants/labels';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { partitionByStage, UNFINISHED_STAGES, type OrderStage } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

import { StageColumn } from './StageColumn';
import { StageList, type StageListProps } from './StageList';

type OrderBoardProps = Pick<StageListProps, 'allOrders' | 'initialOrderId'> & {
  periodOrders: Order[];
  hasColumns: boolean;
  stage: OrderStage;
  onStageChange: (stage: OrderStage) => void;
};

/** One period's orders by stage, as tabs or as three columns. */
export function OrderBoard({
  periodOrders,
  hasColumns,
  stage,
  onStageChange,
  ...listProps
}: OrderBoardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const ordersByStage = useMemo(() => partitionByStage(periodOrders), [periodOrders]);

  if (hasColumns) {
    const columnStages = ['received', 'preparing', stage === 'done' ? 'done' : 'ready'] as const;
    return (
      <View className="flex-1 flex-row gap-3 pb-2">
        {columnStages.map((columnStage) => (
          <StageColumn
            key={columnStage}
            stage={columnStage}
            orders={ordersByStage[columnStage]}
            {...listProps}
            onStageChange={onStageChange}
          />
        ))}
      </View>
    );
  }

  const separator = isNarrow ? '\n' : ' ';
  const unfinishedSegments = UNFINISHED_STAGES.map((value) => ({
    value,
    label: `${ORDER_STATUS_LABELS[value]}${separator}${ordersByStage[value].length}`,
  }));
  return (
    <>
      <SegmentedControl
        label="Order status"
        segments={[...unfinishedSegments, { value: 'done', label: 'Done' }]}
        value={stage}
        onChange={onStageChange}
      />
      <StageList stage={stage} orders={ordersByStage[stage]} {...listProps} />
    </>
  );
}
