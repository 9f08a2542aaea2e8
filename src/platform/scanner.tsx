import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Scanner, ScannerViewProps } from './types';

function CameraScannerView({ onScan }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const cameraScanner: Scanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView: CameraScannerView,
};
