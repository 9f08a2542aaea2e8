import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { cancellationSchema } from '@/schemas/cancellation';

const COMMON_REASONS = ['We ran out', 'Kitchen closed', 'Duplicate order', 'Student asked'];

type CancellationSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> & {
  onConfirm: (reason: string) => void;
};

/** A ConfirmSheet that requires a cancellation reason. */
export function CancellationSheet({
  onConfirm,
  children,
  ...sheetProps
}: CancellationSheetProps): ReactNode {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = useWatch({ control, name: 'reason' });

  return (
    <ConfirmSheet {...sheetProps} onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}>
      <View role="radiogroup" aria-label="Common reasons" className="flex-row flex-wrap gap-x-2">
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Or type your own"
        returnKeyType="done"
      />
      {children}
    </ConfirmSheet>
  );
}
