import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePlatform } from '@/context/PlatformContext';

export function CameraPermissionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { openSystemSettings } = usePlatform();
  return (
    <ConfirmSheet
      title="Camera access is off"
      message="To scan tickets, allow Lunchbell to use the camera in Settings. You can still type the number or search by name."
      confirmLabel="Open Settings"
      confirmVariant="primary"
      cancelLabel="Use the keypad"
      onConfirm={() => {
        openSystemSettings();
        onClose();
      }}
      onClose={onClose}
    />
  );
}
