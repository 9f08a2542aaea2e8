import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ScreenFooter } from './ScreenFooter';

type ScreenProps = PropsWithChildren<{
  header: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** The offline banner's text, or null for a screen that reports the state itself. */
  offlineMessage?: string | null;
  /** Uses a tablet's whole width in place of a centred column. */
  isFullWidth?: boolean;
}>;

/** Applies the safe area insets, keyboard avoidance and offline banner of every screen. */
export function Screen({
  header,
  footer,
  offlineMessage = 'No connection. This may be out of date.',
  isFullWidth = false,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="w-full flex-1 self-center"
          style={{ maxWidth: isFullWidth ? undefined : MAX_CONTENT_WIDTH }}
        >
          {header}
          {!isOnline && offlineMessage !== null && (
            <View className="px-4 pb-2.5">
              <Notice tone="warning" icon="cloud-offline-outline" message={offlineMessage} />
            </View>
          )}
          {children}
        </View>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardAvoidingView>
      {!hasTabBar && (
        <View
          className={footer ? 'bg-surface' : 'bg-background'}
          style={{ height: insets.bottom }}
        />
      )}
    </View>
  );
}
