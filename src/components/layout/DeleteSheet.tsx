import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/context/ToastContext';
import type { ApiMutation } from '@/hooks/useApiMutation';
import { describeError } from '@/services/errorMessages';
import { hasErrorCode } from '@/services/errors';

type DeleteSheetProps<Variables> = {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  mutation: ApiMutation<Variables>;
  variables: Variables;
  onDeleted: () => void;
  onClose: () => void;
};

/** Asks before running a deleting `mutation`, and shows its progress and error. */
export function DeleteSheet<Variables>({
  successMessage,
  mutation,
  variables,
  onDeleted,
  onClose,
  ...textProps
}: DeleteSheetProps<Variables>): ReactNode {
  const { showToast } = useToast();

  function deleteResource(): void {
    mutation.mutate(variables, {
      onSettled: (_data, error) => {
        // An earlier attempt whose response was lost, or another manager, may have deleted it.
        if (error && !hasErrorCode(error, 'not_found')) return;
        showToast({ message: successMessage });
        onDeleted();
      },
    });
  }

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...textProps}
      errorMessage={mutation.error && describeError(mutation.error)}
      isLoading={mutation.isPending}
      onConfirm={deleteResource}
      onClose={closeSheet}
    />
  );
}
