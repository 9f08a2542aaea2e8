import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRequestSignInCode } from '@/hooks/useAuthentication';
import { formatResendDelay } from '@/lib/signInCode';
import type { CodeRequest } from '@/services/account';
import { describeError } from '@/services/errorMessages';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;
const SUCCESS_MESSAGE = 'We sent a new code. The old one no longer works.';

type ResendCodeButtonProps = { request: CodeRequest; wasEmailSent: boolean; onSent: () => void };

/** Reports its result inline, because the keyboard would cover a toast. */
export function ResendCodeButton({
  request,
  wasEmailSent,
  onSent,
}: ResendCodeButtonProps): ReactNode {
  const { mutate, error, isPending, isSuccess } = useRequestSignInCode();
  const { remainingSeconds, startCountdown } = useCountdown(
    wasEmailSent ? RESEND_DELAY_SECONDS : 0,
  );
  useAnnouncement(isSuccess ? SUCCESS_MESSAGE : undefined);

  function handleSuccess(): void {
    startCountdown(RESEND_DELAY_SECONDS);
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <>
        {isSuccess && <Notice tone="success" icon="mail-outline" message={SUCCESS_MESSAGE} />}
        <Text variant="small" color="textTertiary" isTabular className="py-3 text-center">
          Send a new code in {formatResendDelay(remainingSeconds)}
        </Text>
      </>
    );
  }
  return (
    <>
      {error && <Notice tone="danger" message={describeError(error)} />}
      <TextButton
        label={isPending ? 'Sending…' : 'Send a new code'}
        isDisabled={isPending}
        onPress={() => mutate(request, { onSuccess: handleSuccess })}
      />
    </>
  );
}
