import type { PropsWithChildren, ReactNode } from 'react';

import { Button, type ButtonVariant } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  errorMessage?: string | null;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}>;

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Go back',
  errorMessage = null,
  isLoading = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      isDismissible={!isLoading}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" isDisabled={isLoading} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
