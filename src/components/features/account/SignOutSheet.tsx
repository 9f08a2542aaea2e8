import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/hooks/useAuthentication';

import { OpenOrdersNotice } from './OpenOrdersNotice';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const signOutMutation = useSignOut();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your name and orders will be removed from this phone until you log in again."
      confirmLabel="Sign out"
      confirmVariant="primary"
      cancelLabel="Stay signed in"
      isLoading={signOutMutation.isPending}
      onConfirm={signOutMutation.mutate}
      onClose={onClose}
    >
      <OpenOrdersNotice />
    </ConfirmSheet>
  );
}
