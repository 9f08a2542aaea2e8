import { fireEvent, render, screen } from '@testing-library/react-native';

import { cameraScanner } from './scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const { Camera } = jest.requireMock('expo-camera');

it.each([true, false])('reports a permission result of %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await cameraScanner.requestPermission()).toBe(granted);
});

it("passes a QR code's text to onScan", () => {
  const onScan = jest.fn();
  render(<cameraScanner.ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: 'order-id' });

  expect(onScan).toHaveBeenCalledWith('order-id');
});
