import { useState, type ReactNode } from 'react';

import type { RootStackParams } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useSignIn } from '@/hooks/useAuthentication';
import { SIGN_IN_CODE_LENGTH } from '@/lib/signInCode';
import { describeError } from '@/services/errorMessages';
import { hasErrorCode } from '@/services/errors';

import { ResendCodeButton } from './ResendCodeButton';
import { SignInCodeInput } from './SignInCodeInput';

export function SignInCodeForm({
  request,
  wasEmailSent,
}: RootStackParams['SignInCode']): ReactNode {
  const signInMutation = useSignIn();
  const [code, setCode] = useState('');

  function clearRejectedCode(error: Error): void {
    if (hasErrorCode(error, 'invalid_code')) setCode('');
  }

  function submitCode(completeCode: string): void {
    signInMutation.mutate(
      { email: request.email, code: completeCode },
      { onError: clearRejectedCode },
    );
  }

  function handleCodeChange(nextCode: string): void {
    // The input stays editable while verifying, or the keyboard would close.
    if (signInMutation.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
    else signInMutation.reset();
  }

  function resetForm(): void {
    setCode('');
    signInMutation.reset();
  }

  return (
    <>
      <Field
        errorMessage={signInMutation.isError ? describeError(signInMutation.error) : undefined}
      >
        <SignInCodeInput
          code={code}
          isInvalid={hasErrorCode(signInMutation.error, 'invalid_code')}
          onChange={handleCodeChange}
        />
      </Field>
      <Button
        label="Continue"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signInMutation.isPending}
        onPress={() => submitCode(code)}
        className="mt-2"
      />
      <ResendCodeButton request={request} wasEmailSent={wasEmailSent} onSent={resetForm} />
    </>
  );
}
