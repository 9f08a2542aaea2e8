import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';

type SetActiveCategoryId = (categoryId: string | null) => void;

// Two contexts, so that the list, which only writes the id, does not re-render when it changes.
const ActiveCategoryIdContext = createContext<string | null>(null);
const SetActiveCategoryIdContext = createContext<SetActiveCategoryId | null>(null);

/** Shares the category that Menu is scrolled to with the category chips and the drawer. */
export function ActiveCategoryProvider({ children }: PropsWithChildren): ReactNode {
  const [categoryId, setCategoryId] = useState<string | null>(null);
  return (
    <SetActiveCategoryIdContext value={setCategoryId}>
      <ActiveCategoryIdContext value={categoryId}>{children}</ActiveCategoryIdContext>
    </SetActiveCategoryIdContext>
  );
}

/** Returns null until Menu has rows. */
export function useActiveCategoryId(): string | null {
  return use(ActiveCategoryIdContext);
}

export function useSetActiveCategoryId(): SetActiveCategoryId {
  return useRequiredContext(SetActiveCategoryIdContext, 'ActiveCategoryProvider');
}
