import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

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
      <View className="flex-row gap-3">
        <MealWindowTimeField {...timeFieldProps} name="orderOpen" label="Ordering opens" />
        <MealWindowTimeField {...timeFieldProps} name="orderCutoff" label="Ordering closes" />
      </View>
      <View className="flex-row gap-3">
        <MealWindowTimeField {...timeFieldProps} name="pickupStart" label="Pickup starts" />
        <MealWindowTimeField {...timeFieldProps} name="pickupEnd" label="Pickup ends" />
      </View>
      <FormSwitchRow
        control={control}
        name="hasSlots"
        label="Pickup times"
        description="Spread students out to shorten the line"
      />
      {values.hasSlots && (
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="slotMinutes"
            label="Minutes each"
            keyboardType="number-pad"
            returnKeyType="done"
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="slotCapacity"
            label="Orders each"
            keyboardType="number-pad"
            returnKeyType="done"
            className="flex-1"
          />
        </View>
      )}
      {slotTotals !== null && <Notice icon="people-outline" message={slotTotals} />}
    </FormSheet>
  );
}
