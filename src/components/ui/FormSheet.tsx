import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

type FormSheetProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  errorMessage: string | null;
  hasUnsavedChanges: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
}>;

/** A sheet with a submit button. Closing it with unsaved changes asks first. */
export function FormSheet({
  title,
  submitLabel,
  errorMessage,
  hasUnsavedChanges,
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Sheet
        title={title}
        titleAccessory={
          <IconButton
            icon="close"
            label="Cancel"
            color="textSecondary"
            isDisabled={isSubmitting}
            onPress={requestClose}
          />
        }
        isDismissible={!isSubmitting}
        onDismissAttempt={hasUnsavedChanges ? requestClose : undefined}
        onClose={onClose}
        footer={
          <>
            {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
            <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
          </>
        }
      >
        {children}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
