import { useMutationState } from '@tanstack/react-query';

import type { MenuItem } from '@/services/generated';
import { setSoldOut, type SoldOutChange } from '@/services/menuItems';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { MENU_EDIT_QUERY_KEYS } from './useStaffMenu';

const SOLD_OUT_MUTATION_KEY = ['soldOut'];

export function useSetSoldOut(): ApiMutation<SoldOutChange, MenuItem> {
  return useApiMutation(setSoldOut, MENU_EDIT_QUERY_KEYS, {
    mutationKey: SOLD_OUT_MUTATION_KEY,
    // A scope sends its mutations in order, so the last press wins.
    scope: { id: 'soldOut' },
    onError: useErrorToast(),
  });
}

/** Maps an item id to the `soldOut` value that is being saved, so a switch moves at once. */
export function usePendingSoldOut(): Map<string, boolean> {
  const changes = useMutationState({
    filters: { mutationKey: SOLD_OUT_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as SoldOutChange,
  });
  return new Map(changes.map(({ id, soldOut }) => [id, soldOut]));
}
