import type { ApiClient } from './apiClient';
import type {
  RegistrationRequest,
  SignInCodeRequest,
  SignInResult,
  User,
  VerificationRequest,
} from './generated';

export type CodeRequest = SignInCodeRequest | RegistrationRequest;

export function fetchAccount(api: ApiClient): Promise<User> {
  return api.request({ url: '/account' });
}

export function isRegistration(request: CodeRequest): request is RegistrationRequest {
  return 'firstName' in request;
}

export function requestSignInCode(api: ApiClient, request: CodeRequest): Promise<void> {
  const url = isRegistration(request) ? '/auth/register' : '/auth/code';
  return api.request({ method: 'POST', url, data: request });
}

export function verifySignInCode(
  api: ApiClient,
  request: VerificationRequest,
): Promise<SignInResult> {
  return api.request({ method: 'POST', url: '/auth/verify', data: request });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.request({ method: 'POST', url: '/auth/signout' });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', url: '/account' });
}
