import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { describeError } from '@/services/errorMessages';

import type { CodeRequestSubmission } from './useCodeRequestSubmission';

type CodeRequestLayoutProps = PropsWithChildren<{
  submission: CodeRequestSubmission;
  onSubmit: () => void;
}>;

/** The header and footer that Log in and Register share. `children` are the form's fields. */
export function CodeRequestLayout({
  submission,
  onSubmit,
  children,
}: CodeRequestLayoutProps): ReactNode {
  const { error, isPending, enterExistingCode } = submission;
  return (
    <Screen
      header={<BackHeader />}
      offlineMessage={null}
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          <Button label="Send code" isLoading={isPending} onPress={onSubmit} />
          {/* An earlier code may still be valid, and the school's IT staff can print one. */}
          {error && <TextButton label="I already have a code" onPress={enterExistingCode} />}
        </>
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
