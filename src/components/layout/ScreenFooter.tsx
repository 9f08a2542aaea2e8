import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';

/** The bar that holds a screen's main button. Toasts appear above it. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const { setFooterHeight } = useToast();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );

  return (
    <View
      className="items-center border-t border-border bg-surface"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View className="w-full gap-2 px-4 py-3" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {children}
      </View>
    </View>
  );
}
