import { TextField } from '@/components/ui/TextField';
import type { ScannerViewProps } from '@/platform/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Replaces the camera with a field in which to enter a QR code's text. */
export function BrowserScannerView({ onScan }: ScannerViewProps): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-surfaceMuted">
      <TextField label="QR code text" onSubmitEditing={(event) => onScan(event.nativeEvent.text)} />
    </View>
  );
}
