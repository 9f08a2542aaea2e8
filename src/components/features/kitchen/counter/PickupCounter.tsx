import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePlatform } from '@/context/PlatformContext';
import type { Order } from '@/services/generated';

import { CameraPermissionSheet } from './CameraPermissionSheet';
import { Keypad } from './Keypad';
import { LookupResult } from './LookupResult';
import { OrderNumberField } from './OrderNumberField';
import { TicketScanner } from './TicketScanner';
import { usePickupCounter } from './usePickupCounter';

type PickupCounterProps = { todaysOrders: Order[]; isLandscape: boolean };

export function PickupCounter({ todaysOrders, isLandscape }: PickupCounterProps): ReactNode {
  const { scanner } = usePlatform();
  const counter = usePickupCounter(todaysOrders);
  const [cameraState, setCameraState] = useState<'off' | 'on' | 'denied'>('off');
  const { lookup, enterInput } = counter;

  async function startScanning(): Promise<void> {
    const isGranted = await scanner.requestPermission();
    setCameraState(isGranted ? 'on' : 'denied');
    if (isGranted) enterInput({ digits: '' });
  }

  const numberField = <OrderNumberField counter={counter} todaysOrders={todaysOrders} />;
  const inputPanel =
    cameraState === 'on' ? (
      <TicketScanner
        isPaused={lookup.kind === 'found' && lookup.order.status === 'ready'}
        onScan={(scannedCode) => enterInput({ digits: '', scannedCode })}
        onClose={() => setCameraState('off')}
      />
    ) : (
      <Keypad
        digits={counter.digits}
        onChange={(digits) => enterInput({ digits })}
        onScanPress={startScanning}
      />
    );

  return (
    <>
      {isLandscape ? (
        <View className="flex-1 flex-row gap-4 pb-3">
          <View className="w-[44%]">
            <ScrollView contentContainerClassName="grow gap-3 px-0.5 pb-0.5">
              {numberField}
              {inputPanel}
            </ScrollView>
          </View>
          <LookupResult counter={counter} />
        </View>
      ) : (
        <View className="flex-1 gap-2 pb-2">
          {numberField}
          <LookupResult counter={counter} />
          <View>{inputPanel}</View>
        </View>
      )}
      {cameraState === 'denied' && <CameraPermissionSheet onClose={() => setCameraState('off')} />}
    </>
  );
}
