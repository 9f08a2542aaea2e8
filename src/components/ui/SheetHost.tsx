import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@/context/useRequiredContext';

type SheetStack = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;
  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}

/** `isCovered` is true while a later sheet is open above the calling one. */
export function useSheetRegistration(): { isCovered: boolean } {
  const [sheetIds, setSheetIds] = useRequiredContext(SheetStackContext, 'SheetHost');
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
