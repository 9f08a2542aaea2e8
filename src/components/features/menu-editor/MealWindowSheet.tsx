import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { useUpdateMealWindow } from '@/hooks/useStaffSchedule';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { describeSlotTotals } from '@/lib/manage/mealWindows';
import { buildMealWindowFormValues, mealWindowSchema } from '@/schemas/mealWindow';
import { describeError } from '@/services/errorMessages';
import type { MealWindow } from '@/services/generated';

import { MealWindowTimeField } from './MealWindowTimeField';

type MealWindowSheetProps = { mealWindow: MealWindow; onClose: () => void };

export function MealWindowSheet({ mealWindow, onClose }: MealWindowSheetProps): ReactNode {
  const { period } = mealWindow;
  const saveMutation = useUpdateMealWindow();
  const onSuccess = useSuccessToast('Hours saved', onClose);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(mealWindowSchema),
    defaultValues: buildMealWindowFormValues(mealWindow),
  });
  const values = useWatch({ control });
  const validFields = mealWindowSchema.safeParse(values).data;
  const slotTotals = validFields ? describeSlotTotals(validFields) : null;
  // Each rule compares two times, so a change to one can add or clear another's error.
  const timeFieldProps = { control, onPicked: () => void trigger() };

  return (
    <FormSheet
      title={`${MEAL_PERIOD_LABELS[period]} hours`}
      submitLabel="Save hours"
      errorMessage={saveMutation.error && describeError(saveMutation.error)}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={saveMutation.isPending}
      onSubmit={handleSubmit((fields) => saveMutation.mutate({ period, ...fields }, { onSuccess }))}
      onClose={onClose}
    >
      <FieldRow>
        <MealWindowTimeField {...timeFieldProps} name="orderOpen" label="Ordering opens" />
        <MealWindowTimeField {...timeFieldProps} name="orderCutoff" label="Ordering closes" />
      </FieldRow>
      <FieldRow>
        <MealWindowTimeField {...timeFieldProps} name="pickupStart" label="Pickup starts" />
        <MealWindowTimeField {...timeFieldProps} name="pickupEnd" label="Pickup ends" />
      </FieldRow>
      <FormSwitchRow
        control={control}
        name="hasSlots"
        label="Pickup times"
        description="Spread students out to shorten the line"
      />
      {values.hasSlots && (
        <FieldRow>
          <FormTextField
            control={control}
            name="slotMinutes"
            label="Minutes each"
            keyboardType="number-pad"
            returnKeyType="done"
          />
          <FormTextField
            control={control}
            name="slotCapacity"
            label="Orders each"
            keyboardType="number-pad"
            returnKeyType="done"
          />
        </FieldRow>
      )}
      {slotTotals !== null && <Notice icon="people-outline" message={slotTotals} />}
    </FormSheet>
  );
}
