import { useState, type ReactNode } from 'react';

import { DeleteSheet } from '@/components/layout/DeleteSheet';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useChangeStaffMemberRole, useRemoveStaffMember } from '@/hooks/useStaffMembers';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { describeMemberRemoval } from '@/lib/manage/staffMembers';
import { formatFullName } from '@/lib/orders/orders';
import type { StaffRole } from '@/schemas/staffMember';
import { describeError } from '@/services/errorMessages';
import type { User } from '@/services/generated';

import { RolePicker } from './RolePicker';

export type StaffMemberSelection = { member: User; isLastManager: boolean };

export function StaffMemberSheet({
  member,
  isLastManager,
  onClose,
}: StaffMemberSelection & { onClose: () => void }): ReactNode {
  const [role, setRole] = useState<StaffRole>(member.role === 'manager' ? 'manager' : 'staff');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const roleMutation = useChangeStaffMemberRole();
  const removeMutation = useRemoveStaffMember();
  const onSuccess = useSuccessToast('Role saved', onClose);
  const isCurrentUser = useAccount().data?.id === member.id;
  const name = formatFullName(member);

  if (isLastManager) {
    return (
      <Sheet
        title={name}
        onClose={onClose}
        footer={<Button label="Got it" variant="neutral" onPress={onClose} />}
      >
        <Text color="textSecondary">
          You are the only manager. To change your role or leave the team, make someone else a
          manager first.
        </Text>
      </Sheet>
    );
  }
  if (isConfirmingRemoval) {
    return (
      <DeleteSheet
        title={`Remove ${name}?`}
        message={describeMemberRemoval(member, isCurrentUser)}
        confirmLabel="Remove"
        successMessage="Removed from the team"
        mutation={removeMutation}
        variables={member.id}
        onDeleted={onClose}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    );
  }
  return (
    <FormSheet
      title={name}
      submitLabel="Save role"
      errorMessage={roleMutation.error && describeError(roleMutation.error)}
      hasUnsavedChanges={role !== member.role}
      isSubmitting={roleMutation.isPending}
      onSubmit={() => roleMutation.mutate({ id: member.id, role }, { onSuccess })}
      onClose={onClose}
    >
      <Text color="textSecondary">{member.email}</Text>
      <RolePicker value={role} onChange={setRole} />
      {isCurrentUser && role === 'staff' && (
        <Notice
          tone="warning"
          message="You will lose Manage, and only another manager can give it back."
        />
      )}
      <Button
        label="Remove from the team"
        variant="dangerTonal"
        size="small"
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </FormSheet>
  );
}
