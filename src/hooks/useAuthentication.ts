import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import {
  deleteAccount,
  requestSignInCode,
  revokeSession,
  verifySignInCode,
  type CodeRequest,
} from '@/services/account';
import type { SignInResult, VerificationRequest } from '@/services/generated';
import { buildAccountQueryKey } from '@/services/queryKeys';
import { resetOrderForm } from '@/store/cartSlice';

import { useApiClient } from './useApiClient';
import type { ApiMutation } from './useApiMutation';

export function useRequestSignInCode(): ApiMutation<CodeRequest> {
  const api = useApiClient();
  return useMutation({ mutationFn: (request) => requestSignInCode(api, request) });
}

export function useSignIn(): ApiMutation<VerificationRequest, SignInResult> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { replaceCredentials } = useSession();
  const { showToast } = useToast();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: (request) => verifySignInCode(api, request),
    onSuccess: async ({ token, user }) => {
      // A user who left the screen during a slow request has cancelled, and stays a guest.
      if (!isMounted.current) return;
      await replaceCredentials({ token, userId: user.id });
      queryClient.setQueryData(buildAccountQueryKey(user.id), user);
      showToast({ message: `Welcome, ${user.firstName}` });
    },
  });
}

/** Unlike an expired token, this also resets the order form: the next user may be someone else. */
function useClearSession(): () => Promise<void> {
  const dispatch = useDispatch();
  const { replaceCredentials } = useSession();
  return async () => {
    dispatch(resetOrderForm());
    await replaceCredentials(null);
  };
}

export function useSignOut(): ApiMutation<void> {
  const api = useApiClient();
  const clearSession = useClearSession();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: async () => {
      await clearSession();
      // Offline, the session stays on the server until it expires, but its token no longer exists.
      revokeSession(api).catch(() => undefined);
    },
    onSuccess: () => showToast({ message: 'Signed out' }),
  });
}

export function useDeleteAccount(): ApiMutation<void> {
  const api = useApiClient();
  const clearSession = useClearSession();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: async () => {
      await clearSession();
      showToast({ message: 'Your account was deleted' });
    },
  });
}
