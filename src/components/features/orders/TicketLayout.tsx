import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { GradientView } from '@/components/ui/GradientView';
import { GRADIENTS, MAX_CONTENT_WIDTH, PAGE_MARGIN, type GradientName } from '@/constants/theme';

type TicketLayoutProps = PropsWithChildren<{
  gradient: GradientName;
  hero: ReactNode;
  footer: ReactNode;
}>;

/** A screen whose `hero` extends under the status bar. `children` overlap its lower edge. */
export function TicketLayout({ gradient, hero, footer, children }: TicketLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const columnStyle = {
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: Math.max(PAGE_MARGIN, insets.left, insets.right),
  };

  return (
    <View className="flex-1 bg-surface" style={{ paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        tabIndex={0}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        className="flex-1 bg-background"
      >
        <GradientView
          gradient={gradient}
          className="rounded-b-[32px] pb-[130px]"
          style={{ paddingTop: insets.top }}
        >
          <View className="w-full gap-2 self-center" style={columnStyle}>
            {hero}
          </View>
        </GradientView>
        <View className="-mt-[118px] w-full gap-3 self-center pb-6" style={columnStyle}>
          {children}
        </View>
      </ScrollView>
      {/* Keeps the light status bar legible while the ticket scrolls under it. */}
      {isScrolled && (
        <View
          className="absolute left-0 right-0 top-0"
          style={{ height: insets.top, backgroundColor: GRADIENTS[gradient][0] }}
        />
      )}
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}
