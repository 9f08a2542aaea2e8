import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@/context/useRequiredContext';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </SheetCountContext>
  );
}

export function useSheetRegistration(): void {
  const setSheetCount = useRequiredContext(SheetCountContext, 'SheetHost');
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
