import type {
  RegistrationRequest,
  SignInCodeRequest,
  SignInResult,
  User,
  VerificationRequest,
} from '@/services/generated';

import { requireUser } from './access';
import { HttpError } from './HttpError';
import { generateId } from './ids';
import type { ApiResponse, RouteRequest, Routes, ServerState } from './types';
import logins from '../demo-data/logins.json';
import school from '../demo-data/school.json';

export function createSession(state: ServerState, user: User): SignInResult {
  const token = generateId();
  state.usersByToken.set(token, user);
  return { token, user };
}

function createStudent(state: ServerState, registration: RegistrationRequest): User {
  const user: User = {
    ...registration,
    id: generateId(),
    role: 'student',
    schoolVerified: true,
    createdAt: state.clock.getTime(),
  };
  state.users.push(user);
  return user;
}

function registerStudent(
  state: ServerState,
  { body }: RouteRequest<RegistrationRequest>,
): ApiResponse {
  if (!body.email.endsWith(`@${school.emailDomain}`)) {
    const fields = [{ field: 'email', message: `email must be on ${school.emailDomain}` }];
    throw new HttpError(422, { code: 'invalid_request', fields });
  }
  state.pendingSignIns.set(body.email, body);
  return { status: 202 };
}

function requestSignInCode(
  state: ServerState,
  { body }: RouteRequest<SignInCodeRequest>,
): ApiResponse {
  state.pendingSignIns.set(body.email, null);
  return { status: 202 };
}

function verifySignInCode(
  state: ServerState,
  { body: { email, code } }: RouteRequest<VerificationRequest>,
): ApiResponse<SignInResult> {
  const registration = state.pendingSignIns.get(email);
  if (registration === undefined) {
    throw new HttpError(401, { code: 'invalid_code', reason: 'expired' });
  }

  const incorrectCodeError = new HttpError(401, { code: 'invalid_code', reason: 'incorrect' });
  if (code !== logins.signInCode) throw incorrectCodeError;
  const existingUser = state.users.find((candidate) => candidate.email === email);
  const user = existingUser ?? (registration && createStudent(state, registration));
  if (!user) throw incorrectCodeError;

  state.pendingSignIns.delete(email);
  return { status: 200, body: createSession(state, user) };
}

function deleteSession(state: ServerState, request: RouteRequest): ApiResponse {
  requireUser(request);
  if (request.token !== null) state.usersByToken.delete(request.token);
  return { status: 204 };
}

function deleteAccount(state: ServerState, request: RouteRequest): ApiResponse {
  const { id } = requireUser(request);
  state.users = state.users.filter((user) => user.id !== id);
  state.usersByToken.forEach((user, token) => {
    if (user.id === id) state.usersByToken.delete(token);
  });
  for (const order of state.orders.filter(({ userId }) => userId === id)) {
    order.userId = null;
    order.idempotencyKey = null;
  }
  return { status: 204 };
}

export const ACCOUNT_ROUTES: Routes = {
  'POST /auth/register': registerStudent,
  'POST /auth/code': requestSignInCode,
  'POST /auth/verify': verifySignInCode,
  'POST /auth/signout': deleteSession,
  'GET /account': (_state, request) => ({ status: 200, body: requireUser(request) }),
  'DELETE /account': deleteAccount,
};
