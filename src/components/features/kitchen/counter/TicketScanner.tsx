import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { usePlatform } from '@/context/PlatformContext';

import { useCounterSize } from './useCounterSize';

const MIN_HEIGHTS = { compact: 112, medium: 232, large: 388 };

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 3000;

type TicketScannerProps = {
  /** Ignores other codes, so that the next student's ticket does not replace an order on screen. */
  isPaused: boolean;
  onScan: (code: string) => void;
  onClose: () => void;
};

export function TicketScanner({ isPaused, onScan, onClose }: TicketScannerProps): ReactNode {
  const { scanner, haptics } = usePlatform();
  const size = useCounterSize();
  const isFocused = useIsFocused();
  const lastScan = useRef({ code: '', timeMs: 0 });

  function handleFrame(code: string): void {
    const timeMs = Date.now();
    const isSameCode = code === lastScan.current.code;
    if (isPaused && !isSameCode) return;

    const isRepeat = isSameCode && timeMs - lastScan.current.timeMs < RESCAN_INTERVAL_MS;
    lastScan.current = { code, timeMs };
    if (isRepeat || isPaused) return;
    haptics.playImpact();
    onScan(code);
  }

  return (
    <View
      className="grow overflow-hidden rounded-card bg-surfaceMuted"
      style={{ minHeight: MIN_HEIGHTS[size] }}
    >
      {/* Tabs stay mounted, and a mounted camera keeps running. */}
      {isFocused && <scanner.ScannerView onScan={handleFrame} />}
      <View className="absolute left-2 right-2 top-2 flex-row items-start gap-2">
        <View className="flex-1 items-start">
          <Pill
            icon="qr-code-outline"
            tone={isPaused ? 'warning' : 'info'}
            label={isPaused ? 'Finish this order first' : 'Point at the ticket'}
          />
        </View>
        <IconButton
          icon="keypad-outline"
          variant="surface"
          label="Use the keypad"
          onPress={onClose}
        />
      </View>
    </View>
  );
}
