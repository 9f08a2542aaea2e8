import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputProps';
import { NameFields } from '@/components/ui/NameFields';
import { useAddStaffMember } from '@/hooks/useStaffMembers';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { buildStaffMemberSchema } from '@/schemas/staffMember';
import { describeError } from '@/services/errorMessages';
import type { StaffMemberCreate, User } from '@/services/generated';

import { RolePicker } from './RolePicker';

type AddStaffMemberSheetProps = { members: User[]; onClose: () => void };

export function AddStaffMemberSheet({ members, onClose }: AddStaffMemberSheetProps): ReactNode {
  const addMutation = useAddStaffMember();
  const onSuccess = useSuccessToast('Added. They can log in now.', onClose);
  const { control, formState, handleSubmit, setFocus } = useForm<StaffMemberCreate>({
    resolver: zodResolver(buildStaffMemberSchema(members)),
    defaultValues: { firstName: '', lastName: '', email: '', role: 'staff' },
  });

  return (
    <FormSheet
      title="Add a person"
      submitLabel="Add to the team"
      errorMessage={addMutation.error && describeError(addMutation.error)}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={addMutation.isPending}
      onSubmit={handleSubmit((fields) => addMutation.mutate(fields, { onSuccess }))}
      onClose={onClose}
    >
      {/* Autofill would offer the manager's own name and email. */}
      <NameFields
        control={control}
        setFocus={setFocus}
        paths={{ first: 'firstName', last: 'lastName', next: 'email' }}
        isAutofillEnabled={false}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        hint="Any address works. They use it to log in from the Account tab."
        autoComplete="off"
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="role"
        renderControl={(value, onChange) => <RolePicker value={value} onChange={onChange} />}
      />
    </FormSheet>
  );
}
