import type { ApiClient } from './apiClient';
import type { Availability } from './generated';

export type AvailabilitySnapshot = {
  availability: Availability;
  /** Added to `Date.now()`, it gives the server's time. */
  clockOffsetMs: number;
};

export async function fetchAvailability(api: ApiClient): Promise<AvailabilitySnapshot> {
  const availability = await api.request<Availability>({ url: '/availability' });
  return { availability, clockOffsetMs: Date.parse(availability.serverTime) - Date.now() };
}
