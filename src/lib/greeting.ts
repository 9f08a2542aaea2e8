import { parseTimeOfDay } from './time';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getSalutation(timeOfDay: string | undefined): string {
  if (timeOfDay === undefined) return 'Welcome';
  const { hour } = parseTimeOfDay(timeOfDay);
  if (hour < AFTERNOON_START_HOUR) return 'Good morning';
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}

/** Formats "Good morning, Maya". `timeOfDay` is undefined until the server's time is known. */
export function formatGreeting(
  timeOfDay: string | undefined,
  firstName: string | undefined,
): string {
  const salutation = getSalutation(timeOfDay);
  return firstName ? `${salutation}, ${firstName}` : salutation;
}
