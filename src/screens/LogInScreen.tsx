import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { CodeRequestLayout } from '@/components/features/account/CodeRequestLayout';
import { SignInHeading } from '@/components/features/account/SignInHeading';
import { useCodeRequestSubmission } from '@/components/features/account/useCodeRequestSubmission';
import type { RootScreenProps } from '@/components/navigation/routes';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputProps';
import { TextButton } from '@/components/ui/TextButton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useMenu } from '@/hooks/useMenu';
import { logInSchema } from '@/schemas/account';

export function LogInScreen({ navigation }: RootScreenProps<'LogIn'>): ReactNode {
  const schoolEmailDomain = useMenu().data?.schoolEmailDomain;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(logInSchema),
    defaultValues: { email: '' },
  });
  const submission = useCodeRequestSubmission(() =>
    setError('email', { message: "We can't send a code to that address" }, { shouldFocus: true }),
  );
  const submitForm = handleSubmit(submission.submitRequest);

  return (
    <CodeRequestLayout submission={submission} onSubmit={submitForm}>
      <SignInHeading illustration={ILLUSTRATIONS.bell} title="Welcome back">
        {"Enter your email and we'll send you a code to log in."}
      </SignInHeading>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        placeholder={schoolEmailDomain && `you@${schoolEmailDomain}`}
        hint="Cafeteria staff: use the email your manager added."
        onSubmitEditing={() => submitForm()}
      />
      <TextButton
        label="New here? Register"
        onPress={() => navigation.replace('Register')}
        className="self-start"
      />
    </CodeRequestLayout>
  );
}
