import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from './types';

export function keepScreenAwake(): Unsubscribe {
  // Each caller has its own tag, so releasing one lock leaves the others.
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
