import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/Switch';
import { useUpdateOrderingSettings } from '@/hooks/useStaffSchedule';
import type { OrderingSettings } from '@/services/generated';

export function OrderingSwitches({ settings }: { settings: OrderingSettings }): ReactNode {
  const updateMutation = useUpdateOrderingSettings();
  const pendingChanges = updateMutation.isPending ? updateMutation.variables : {};
  const { paused, guestOrdersAllowed } = { ...settings, ...pendingChanges };

  return (
    <ListCard>
      <SwitchRow
        label="Taking orders"
        description={
          paused ? 'Paused. Turns back on at midnight' : 'Turn off to pause for the rest of today'
        }
        value={!paused}
        onChange={(isTakingOrders) => updateMutation.mutate({ paused: !isTakingOrders })}
      />
      <SwitchRow
        label="Guest orders"
        description={
          guestOrdersAllowed
            ? 'Turn off to require a school login'
            : 'Students must log in to order'
        }
        value={guestOrdersAllowed}
        onChange={(isAllowed) => updateMutation.mutate({ guestOrdersAllowed: isAllowed })}
      />
    </ListCard>
  );
}
