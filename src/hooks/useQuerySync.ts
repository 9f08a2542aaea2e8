import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '@/context/PlatformContext';

import { useAvailability, useSchedule } from './useAvailability';
import { useIsOnline } from './useIsOnline';
import { useMenu } from './useMenu';

const ONLINE_AVAILABILITY_INTERVAL_MS = 60_000;
const OFFLINE_AVAILABILITY_INTERVAL_MS = 3000;

/** Keeps the menu and availability loaded, and refetches on foreground, reconnect and midnight. */
export function useQuerySync(): void {
  const { connectivity } = usePlatform();
  const queryClient = useQueryClient();
  const serviceDate = useSchedule()?.serviceDate;
  const previousServiceDate = useRef(serviceDate);

  useMenu();
  // While offline, this poll is the request whose success ends the offline state.
  useAvailability(
    useIsOnline() ? ONLINE_AVAILABILITY_INTERVAL_MS : OFFLINE_AVAILABILITY_INTERVAL_MS,
  );

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const hasDateEnded = previousServiceDate.current && previousServiceDate.current !== serviceDate;
    if (hasDateEnded) void queryClient.invalidateQueries();
    previousServiceDate.current = serviceDate;
  }, [serviceDate, queryClient]);
}
