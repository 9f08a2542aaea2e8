import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useRequestSignInCode } from '@/hooks/useAuthentication';
import type { CodeRequest } from '@/services/account';
import { ApiError } from '@/services/errors';

export type CodeRequestSubmission = {
  isPending: boolean;
  /** Null also when the error belongs to the email field. */
  error: Error | null;
  submitRequest: (request: CodeRequest) => void;
  /** Opens the code screen for the last request, although that request failed. */
  enterExistingCode: () => void;
};

function isEmailError(error: Error | null): boolean {
  return (
    error instanceof ApiError &&
    error.body.code === 'invalid_request' &&
    error.body.fields.some(({ field }) => field === 'email')
  );
}

/** Requests a sign-in code, then opens the code screen. */
export function useCodeRequestSubmission(onEmailRejected: () => void): CodeRequestSubmission {
  const navigation = useAppNavigation();
  const { mutate, variables: lastRequest, isPending, error } = useRequestSignInCode();

  function submitRequest(request: CodeRequest): void {
    if (isPending) return;
    // The next screen's KeyboardAvoidingView would not detect a keyboard that is already open.
    Keyboard.dismiss();
    mutate(request, {
      onSuccess: () => navigation.navigate('SignInCode', { request, wasEmailSent: true }),
      onError: (requestError) => {
        if (isEmailError(requestError)) onEmailRejected();
      },
    });
  }

  function enterExistingCode(): void {
    if (lastRequest) {
      navigation.navigate('SignInCode', { request: lastRequest, wasEmailSent: false });
    }
  }

  return { isPending, error: isEmailError(error) ? null : error, submitRequest, enterExistingCode };
}
