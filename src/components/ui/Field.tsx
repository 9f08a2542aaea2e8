import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label?: string;
  /** Text opposite the label, such as a character count. */
  labelDetail?: string;
  hint?: string;
  errorMessage?: string;
  className?: string;
};

/** Lays out a control between its label and its hint or error. */
export function Field({
  label,
  labelDetail,
  hint,
  errorMessage,
  className,
  children,
  ref,
}: PropsWithChildren<FieldProps & { ref?: Ref<View> }>): ReactNode {
  useAnnouncement(errorMessage);
  return (
    <View ref={ref} collapsable={false} className={clsx('gap-1.5', className)}>
      {label !== undefined && (
        <View className="flex-row items-center gap-2">
          <Text variant="small" weight="semibold" color="textSecondary" className="flex-1">
            {label}
          </Text>
          {labelDetail !== undefined && (
            <Text variant="caption" weight="medium" color="textSecondary" isTabular>
              {labelDetail}
            </Text>
          )}
        </View>
      )}
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="small" color="dangerText">
          {errorMessage}
        </Text>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="small" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}
