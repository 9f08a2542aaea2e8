import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Toast, type ToastOptions } from '@/components/ui/Toast';

import { useRequiredContext } from './useRequiredContext';

type ToastControls = {
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Raises toasts by `offset`, so that they do not cover the tab bar or a screen's footer. */
  setToastOffset: (offset: number) => void;
};

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [toastOffset, setToastOffset] = useState(0);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (options) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options })),
      hideToast: () => setToast(null),
      setToastOffset,
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {/* Stays mounted, because it measures the keyboard only when the keyboard opens. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={styles.layer}>
          {toast && (
            <Toast
              key={toast.id}
              {...toast.options}
              bottomOffset={toastOffset}
              onDismiss={controls.hideToast}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
