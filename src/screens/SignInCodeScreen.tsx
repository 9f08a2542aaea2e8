import type { ReactNode } from 'react';

import { SignInCodeForm } from '@/components/features/account/SignInCodeForm';
import { SignInHeading } from '@/components/features/account/SignInHeading';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { SIGN_IN_CODE_LENGTH } from '@/lib/signInCode';
import { isRegistration } from '@/services/account';

export function SignInCodeScreen({ navigation, route }: RootScreenProps<'SignInCode'>): ReactNode {
  const { request, wasEmailSent } = route.params;
  return (
    <Screen
      offlineMessage={null}
      header={
        <BackHeader>
          <TextButton label="Cancel" onPress={navigation.popToTop} />
        </BackHeader>
      }
    >
      <ScreenScrollView>
        <SignInHeading
          illustration={ILLUSTRATIONS.mailbox}
          title={wasEmailSent ? 'Check your email' : 'Enter your code'}
        >
          Enter the {SIGN_IN_CODE_LENGTH}-digit code {wasEmailSent ? 'we sent to ' : 'for '}
          <Text weight="bold" color="textSecondary">
            {request.email}
          </Text>
          . It works for 10 minutes.
        </SignInHeading>
        <SignInCodeForm request={request} wasEmailSent={wasEmailSent} />
        <Text variant="small" color="textTertiary" className="mt-auto text-center">
          {isRegistration(request)
            ? 'No email? Check your spam.'
            : 'No code? Check your spam, or go back and register if you are new.'}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
