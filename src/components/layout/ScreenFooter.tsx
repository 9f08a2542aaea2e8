import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';

/** The bar that holds a screen's main button, if it has one. Keeps toasts above it and the tabs. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const { setToastOffset } = useToast();
  const [height, setHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const toastOffset = (hasTabBar ? TAB_BAR_HEIGHT : 0) + (children ? height : 0);

  useFocusEffect(useCallback(() => setToastOffset(toastOffset), [toastOffset, setToastOffset]));

  if (!children) return null;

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
