import type { User } from '@/services/generated';

import { HttpError } from './HttpError';
import type { Caller } from './types';

export function isStaff({ user }: Caller): boolean {
  return user !== null && user.role !== 'student';
}

export function requireUser({ user }: Caller): User {
  if (user === null) throw new HttpError(401, { code: 'unauthorized' });
  return user;
}

export function requireStaff(caller: Caller): void {
  requireUser(caller);
  if (!isStaff(caller)) throw new HttpError(403, { code: 'forbidden' });
}
