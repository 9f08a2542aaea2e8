import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

const AGE_UPDATE_INTERVAL_MS = 5000;

/** `updatedAtMs` is on the phone's clock. */
export function StaleListNotice({ updatedAtMs }: { updatedAtMs: number }): ReactNode {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), AGE_UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  const isRecent = nowMs - updatedAtMs < AGE_UPDATE_INTERVAL_MS;
  const age = isRecent ? 'just now' : `${formatDistanceStrict(updatedAtMs, nowMs)} ago`;

  return (
    <View className="py-2">
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={`No connection. Updated ${age}.`}
      />
    </View>
  );
}
