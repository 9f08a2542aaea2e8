import { createContext, use } from 'react';
import type { HostInstance } from 'react-native';

type ScrollIntoView = (view: HostInstance | null) => void;

/** The default serves fields outside a scroll view, which are always visible. */
export const ScrollContext = createContext<ScrollIntoView>(() => undefined);

export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollContext);
}
