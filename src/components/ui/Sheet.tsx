import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';

import { FormScrollView } from './FormScrollView';
import { Heading } from './Heading';
import { useSheetRegistration } from './SheetHost';
import { useSheetAnimation } from './useSheetAnimation';

type SheetProps = PropsWithChildren<{
  title: string;
  /** Keeps `title` as the accessible name only, for content that draws its own heading. */
  isTitleHidden?: boolean;
  titleAccessory?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling to the content, such as a FlashList. */
  isFullHeight?: boolean;
  isDismissible?: boolean;
  /** Keeps the sheet open on a backdrop press, a drag or the back button, and runs instead. */
  onDismissAttempt?: () => void;
  onClose: () => void;
}>;

function OpenSheet({
  title,
  isTitleHidden = false,
  titleAccessory,
  footer,
  isFullHeight = false,
  isDismissible = true,
  onDismissAttempt,
  onClose,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const { hideToast } = useToast();
  const { panelStyle, backdropStyle, dragGesture, dismissSheet } = useSheetAnimation(
    onClose,
    onDismissAttempt,
  );
  const { isCovered } = useSheetRegistration();

  // The keyboard and a toast would both cover the sheet's buttons.
  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, [hideToast]);

  return (
    <Portal>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-backdrop" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1 overflow-hidden">
          <Modal
            visible
            dismissable={isDismissible}
            onDismiss={dismissSheet}
            overlayAccessibilityLabel="Close"
            style={[styles.modal, { marginTop: insets.top + PAGE_MARGIN }]}
            contentContainerStyle={[isFullHeight ? styles.fullSurface : styles.surface, { width }]}
          >
            <Animated.View style={[styles.panel, isFullHeight && styles.fullPanel, panelStyle]}>
              <View
                role="dialog"
                aria-label={title}
                className="shrink grow rounded-t-sheet bg-surface"
                style={{ paddingBottom: Math.max(insets.bottom + PAGE_MARGIN / 2, PAGE_MARGIN) }}
              >
                <GestureDetector gesture={dragGesture.enabled(isDismissible)}>
                  <View collapsable={false} className="px-5 pb-3 pt-2.5">
                    <View className="h-[5px] w-10 self-center rounded-full bg-neutralIndicator opacity-50" />
                    {!isTitleHidden && (
                      <View className="mt-4 flex-row items-center gap-3">
                        <Heading className="flex-1">{title}</Heading>
                        {titleAccessory}
                      </View>
                    )}
                  </View>
                </GestureDetector>
                {isFullHeight ? (
                  <View className="flex-1 gap-3 px-5">{children}</View>
                ) : (
                  <FormScrollView contentClassName="gap-3 px-5" alwaysBounceVertical={false}>
                    {children}
                  </FormScrollView>
                )}
                {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
              </View>
            </Animated.View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** A bottom sheet that is open while it is mounted and no other screen covers its own. */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  // On iOS, Paper's surface is two nested views. Flex styles reach only the outer one, and
  // `maxWidth` only the inner one, so the surface is sized with neither.
  surface: { maxHeight: '100%' },
  fullSurface: { height: '100%' },
  panel: { flexShrink: 1 },
  fullPanel: { flex: 1 },
});
