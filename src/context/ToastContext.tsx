import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Toast, type ToastOptions } from '@/components/ui/Toast';

import { useRequiredContext } from './useRequiredContext';

type ToastControls = {
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Raises toasts by `height`, so that they do not cover a screen's footer. */
  setFooterHeight: (height: number) => void;
};

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (options) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options })),
      hideToast: () => setToast(null),
      setFooterHeight,
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          {...toast.options}
          bottomOffset={footerHeight}
          onDismiss={controls.hideToast}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
