import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteAccount } from '@/hooks/useAuthentication';
import { describeError } from '@/services/errorMessages';

import { OpenOrdersNotice } from './OpenOrdersNotice';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const deleteMutation = useDeleteAccount();
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="You'll lose your profile and your order history. This can't be undone."
      confirmLabel="Delete account"
      cancelLabel="Keep my account"
      errorMessage={deleteMutation.error && describeError(deleteMutation.error)}
      isLoading={deleteMutation.isPending}
      onConfirm={deleteMutation.mutate}
      onClose={onClose}
    >
      <OpenOrdersNotice />
    </ConfirmSheet>
  );
}
