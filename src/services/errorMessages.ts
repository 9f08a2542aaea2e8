import { formatCount } from '@/lib/text';

import { ApiError, ConnectionError, type ErrorCode } from './errors';
import type { InvalidCodeBody } from './generated';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  unauthorized: 'You were signed out. Log in and try again.',
  forbidden: "Your account isn't allowed to do that.",
  not_found: "That's no longer there. Someone may have just removed it.",
  invalid_request: "Something you entered isn't allowed. Check it and try again.",
  database_unavailable: 'The cafeteria system is busy. Try again in a moment.',
  email_failed: "We couldn't send the email. Try again in a moment.",
  duplicate_name: 'That name is already in use.',
  category_not_empty: 'Move or delete the items in this category first.',
  last_manager: 'The cafeteria needs a manager. Make someone else a manager first.',
  pickup_not_ended: "Pickup hasn't ended yet.",
};

const INVALID_CODE_MESSAGES: Record<InvalidCodeBody['reason'], string> = {
  incorrect: "That code isn't right. Check the email and try again.",
  expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many wrong tries. Send a new code.',
};

function formatRetryDelay(seconds: number): string {
  if (seconds < 60) return formatCount(seconds, 'second');
  if (seconds <= 3600) return formatCount(Math.ceil(seconds / 60), 'minute');
  return formatCount(Math.ceil(seconds / 3600), 'hour');
}

/** Describes `error` in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return 'No connection. Check your Wi-Fi and try again.';
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;

  switch (error.body.code) {
    case 'invalid_code':
      return INVALID_CODE_MESSAGES[error.body.reason];
    case 'rate_limited':
      return `Too many tries. Try again in ${formatRetryDelay(error.body.retryAfterSeconds)}.`;
    case 'invalid_image':
    case 'invalid_menu_file':
    case 'payload_too_large':
      return error.body.message;
    default:
      return MESSAGES[error.body.code] ?? DEFAULT_MESSAGE;
  }
}
