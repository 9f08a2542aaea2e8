import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteAccount } from '@/hooks/useAuthentication';
import { describeError } from '@/services/errorMessages';

import { OpenOrdersNotice } from './OpenOrdersNotice';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const deletion = useDeleteAccount();
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="You'll lose your profile and your order history. This can't be undone."
      confirmLabel="Delete account"
      cancelLabel="Keep my account"
      errorMessage={deletion.error && describeError(deletion.error)}
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <OpenOrdersNotice />
    </ConfirmSheet>
  );
}
