import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Pill } from '@/components/ui/Pill';
import { TextButton } from '@/components/ui/TextButton';
import { ORDER_STATUS_LABELS, ORDER_STATUS_TONES } from '@/constants/labels';
import { GROUP_ACTIONS } from '@/lib/kitchen/groupActions';
import type { OrderStage } from '@/lib/kitchen/staffOrders';

import { StageList, type StageListProps } from './StageList';
import { useOrderActions } from '../actions/OrderActionsContext';

type StageColumnProps = StageListProps & { onStageChange: (stage: OrderStage) => void };

export function StageColumn({ onStageChange, ...listProps }: StageColumnProps): ReactNode {
  const { stage, orders } = listProps;
  const { openSheet } = useOrderActions();

  function renderAction(): ReactNode {
    if (stage === 'ready') {
      return <TextButton label="See done" onPress={() => onStageChange('done')} />;
    }
    if (stage === 'done') {
      return <TextButton label="See ready" onPress={() => onStageChange('ready')} />;
    }
    if (orders.length === 0) return null;
    const actionName = stage === 'received' ? 'start' : 'markReady';
    return (
      <TextButton
        label={GROUP_ACTIONS[actionName].label}
        onPress={() =>
          openSheet({ name: 'groupAction', actionName, orders, displayedOrders: orders })
        }
      />
    );
  }

  return (
    <View className="flex-1 overflow-hidden rounded-card bg-surfaceMuted px-3">
      <View className="min-h-[52px] flex-row flex-wrap content-center items-center gap-x-2 px-1 pt-1">
        <Heading>{stage === 'done' ? 'Done' : ORDER_STATUS_LABELS[stage]}</Heading>
        <Pill
          label={String(orders.length)}
          tone={stage === 'done' ? 'info' : ORDER_STATUS_TONES[stage]}
        />
        <View className="grow items-end">{renderAction()}</View>
      </View>
      <StageList {...listProps} />
    </View>
  );
}
