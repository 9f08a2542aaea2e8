import type { ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

type DiscardChangesSheetProps = { onConfirm: () => void; onClose: () => void };

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here hasn't been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
