import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import type { Schedule } from '@/lib/schedule/schedule';
import { convertToSchoolTime, MILLISECONDS_PER_MINUTE, type SchoolTime } from '@/lib/time';
import { fetchAvailability, type AvailabilitySnapshot } from '@/services/availability';
import { AVAILABILITY_QUERY_KEY } from '@/services/queryKeys';

import { useApiClient } from './useApiClient';

const CLOCK_TICK_MS = 1000;

export function useAvailability(refetchInterval?: number): UseQueryResult<AvailabilitySnapshot> {
  const api = useApiClient();
  return useQuery({
    queryKey: AVAILABILITY_QUERY_KEY,
    queryFn: () => fetchAvailability(api),
    refetchInterval,
  });
}

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, CLOCK_TICK_MS);
  return () => clearInterval(intervalId);
}

function useServerMinuteMs(clockOffsetMs: number): number {
  return useSyncExternalStore(subscribeToClock, () => {
    const serverTimeMs = Date.now() + clockOffsetMs;
    return serverTimeMs - (serverTimeMs % MILLISECONDS_PER_MINUTE);
  });
}

/** Returns null until the first availability has loaded. Stays correct offline on later days. */
export function useSchoolTime(): SchoolTime | null {
  const { availability, clockOffsetMs = 0 } = useAvailability().data ?? {};
  const nowMs = useServerMinuteMs(clockOffsetMs);
  return availability ? convertToSchoolTime(nowMs, availability.serverTime) : null;
}

/**
 * Returns today's schedule, and re-renders at each minute of the server's clock. Returns null
 * while only an earlier day's availability, or none, is cached.
 */
export function useSchedule(): Schedule | null {
  const { availability, clockOffsetMs = 0 } = useAvailability().data ?? {};
  const nowMs = useServerMinuteMs(clockOffsetMs);

  return useMemo(() => {
    const isCurrent = availability && nowMs < Date.parse(availability.serviceDateEndsAt);
    return isCurrent ? { ...availability, nowMs } : null;
  }, [availability, nowMs]);
}
