import { useMemo, useState, type ReactNode } from 'react';

import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { partitionByStage, searchOrders, sortByLastName } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

import { NameSearchResults } from './NameSearchResults';

type NameSearchSheetProps = {
  orders: Order[];
  onSelect: (order: Order) => void;
  onClose: () => void;
};

export function NameSearchSheet({ orders, onSelect, onClose }: NameSearchSheetProps): ReactNode {
  return (
    <Sheet title="Search by name" isFullHeight onClose={onClose}>
      <NameSearch orders={orders} onSelect={onSelect} />
    </Sheet>
  );
}

/** Holds the text inside the sheet's portal, where a keystroke updates the field synchronously. */
function NameSearch({ orders, onSelect }: Omit<NameSearchSheetProps, 'onClose'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => {
    const { ready, preparing, received, done } = partitionByStage(
      sortByLastName(searchOrders(orders, searchText)),
    );
    return [...ready, ...preparing, ...received, ...done];
  }, [orders, searchText]);

  return (
    <>
      <SearchField
        autoFocus
        placeholder="First or last name"
        value={searchText}
        onChangeText={setSearchText}
      />
      <NameSearchResults key={searchText} orders={matches} onSelect={onSelect} />
    </>
  );
}
