import type { ReactNode } from 'react';

import { FormField } from '@/components/ui/FormField';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/Switch';

import type { ItemFormControl } from './types';

export function ItemSwitches({ control }: { control: ItemFormControl }): ReactNode {
  return (
    <ListCard>
      <FormField
        control={control}
        name="soldOut"
        renderControl={(soldOut, setSoldOut) => (
          <SwitchRow
            label="In stock"
            description="Turn off to show it as sold out"
            value={!soldOut}
            onChange={(isInStock) => setSoldOut(!isInStock)}
          />
        )}
      />
      <FormField
        control={control}
        name="active"
        renderControl={(value, onChange) => (
          <SwitchRow
            label="Show on the menu"
            description="Turn off to hide it from students"
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="specialOnly"
        renderControl={(value, onChange) => (
          <SwitchRow
            label="Only as a special"
            description="Sold only on days when it is the special"
            value={value}
            onChange={onChange}
          />
        )}
      />
    </ListCard>
  );
}
