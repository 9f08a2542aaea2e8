import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Calendar } from '@/components/ui/Calendar';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useTodaySalesReport } from '@/hooks/useSalesReport';
import { useCreateClosedDay } from '@/hooks/useStaffSchedule';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { formatDateRange, isDateInRange, selectRangeDate } from '@/lib/dateRanges';
import { formatCount } from '@/lib/text';
import { closedDaySchema } from '@/schemas/closedDay';
import { describeError } from '@/services/errorMessages';

type ClosedDaySheetProps = { today: string; onClose: () => void };

export function ClosedDaySheet({ today, onClose }: ClosedDaySheetProps): ReactNode {
  const createMutation = useCreateClosedDay();
  const onSuccess = useSuccessToast('Closed days saved', onClose);
  const openOrderCount = useTodaySalesReport().data?.openCount ?? 0;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(closedDaySchema),
    defaultValues: { range: null, reason: '' },
  });
  const range = useWatch({ control, name: 'range' });

  return (
    <FormSheet
      title="Add closed days"
      submitLabel={range ? `Close ${formatDateRange(range)}` : 'Close these days'}
      errorMessage={createMutation.error && describeError(createMutation.error)}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={createMutation.isPending}
      onSubmit={handleSubmit((fields) => createMutation.mutate(fields, { onSuccess }))}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="range"
        hint="Tap one day, or the first day and then the last."
        renderControl={(selection, onChange) => (
          <Calendar
            initialDate={today}
            minDate={today}
            selection={selection}
            onDatePress={(date) => onChange(selectRangeDate(selection, date))}
          />
        )}
      />
      {range && isDateInRange(today, range) && openOrderCount > 0 && (
        <Notice
          tone="warning"
          message={`Today already has ${formatCount(openOrderCount, 'open order')}. Closing only stops new ones, so serve or cancel these in Orders.`}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Winter break"
        hint="Students see this on those days."
        returnKeyType="done"
      />
    </FormSheet>
  );
}
