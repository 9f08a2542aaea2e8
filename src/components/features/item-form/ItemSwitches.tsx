import type { ReactNode } from 'react';

import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { ListCard } from '@/components/ui/ListCard';

import type { ItemFormControl } from './types';

const SWITCHES = [
  { name: 'isInStock', label: 'In stock', description: 'Turn off to show it as sold out' },
  { name: 'active', label: 'Show on the menu', description: 'Turn off to hide it from students' },
  {
    name: 'specialOnly',
    label: 'Only as a special',
    description: 'Sold only on days when it is the special',
  },
] as const;

export function ItemSwitches({ control }: { control: ItemFormControl }): ReactNode {
  return (
    <ListCard>
      {SWITCHES.map((switchProps) => (
        <FormSwitchRow key={switchProps.name} control={control} {...switchProps} />
      ))}
    </ListCard>
  );
}
