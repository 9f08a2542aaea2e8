import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { CodeRequestLayout } from '@/components/features/account/CodeRequestLayout';
import { SignInHeading } from '@/components/features/account/SignInHeading';
import { useCodeRequestSubmission } from '@/components/features/account/useCodeRequestSubmission';
import type { RootScreenProps } from '@/components/navigation/routes';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputProps';
import { NameFields } from '@/components/ui/NameFields';
import { TextButton } from '@/components/ui/TextButton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useMenu } from '@/hooks/useMenu';
import { buildRegistrationSchema, describeSchoolEmailRule } from '@/schemas/account';

export function RegisterScreen({ navigation }: RootScreenProps<'Register'>): ReactNode {
  const schoolEmailDomain = useMenu().data?.schoolEmailDomain;
  const emailRule = describeSchoolEmailRule(schoolEmailDomain);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(buildRegistrationSchema(schoolEmailDomain)),
    defaultValues: { firstName: '', lastName: '', email: '' },
  });
  const submission = useCodeRequestSubmission(() =>
    setError('email', { message: emailRule }, { shouldFocus: true }),
  );
  const submitForm = handleSubmit(submission.submitRequest);

  return (
    <CodeRequestLayout submission={submission} onSubmit={submitForm}>
      <SignInHeading illustration={ILLUSTRATIONS.backpack} title="Create your account">
        Your name goes on your orders, so the kitchen can find yours.
      </SignInHeading>
      <NameFields
        control={control}
        setFocus={setFocus}
        paths={{ first: 'firstName', last: 'lastName', next: 'email' }}
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        placeholder={schoolEmailDomain && `you@${schoolEmailDomain}`}
        hint={emailRule}
        onSubmitEditing={() => submitForm()}
      />
      <TextButton
        label="Already registered? Log in"
        onPress={() => navigation.replace('LogIn')}
        className="self-start"
      />
    </CodeRequestLayout>
  );
}
