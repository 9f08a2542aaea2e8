import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { describeError } from '@/services/errorMessages';

import type { CodeRequestSubmission } from './useCodeRequestSubmission';

type CodeRequestActionsProps = { submission: CodeRequestSubmission; onSubmit: () => void };

export function CodeRequestActions({ submission, onSubmit }: CodeRequestActionsProps): ReactNode {
  const { error, isPending, enterExistingCode } = submission;
  return (
    <>
      {error && <Notice tone="danger" message={describeError(error)} />}
      <Button label="Send code" isLoading={isPending} onPress={onSubmit} />
      {/* An earlier code may still be valid, and the school's IT staff can print one. */}
      {error && <TextButton label="I already have a code" onPress={enterExistingCode} />}
    </>
  );
}
