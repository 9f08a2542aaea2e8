import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { useAvailability } from '@/hooks/useAvailability';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeClosedSelection } from '@/lib/schedule/mealPeriods';
import { describeError } from '@/services/errorMessages';

import type { PickupSelection } from './usePickupSelection';

function ScheduleFallback(): ReactNode {
  const { error, refetch } = useAvailability();
  const isOnline = useIsOnline();
  if (!isOnline) return null;

  return (
    <Field label="Meal period">
      {error ? (
        <Notice
          tone="danger"
          message={describeError(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock className="h-11" />
        </Skeleton>
      )}
    </Field>
  );
}

/** Offers the open periods only. */
export function MealPeriodField({ pickup }: { pickup: PickupSelection }): ReactNode {
  const { items, openPeriods, mealPeriod, selectMealPeriod } = pickup;
  if (mealPeriod === null) return <ScheduleFallback />;
  if (openPeriods.length === 0) return null;

  const segments = openPeriods.map((value) => ({ value, label: MEAL_PERIOD_LABELS[value] }));
  const errorMessage = describeClosedSelection(mealPeriod, openPeriods, items) ?? undefined;
  return (
    <Field label="Meal period" errorMessage={errorMessage}>
      <SegmentedControl
        label="Meal period"
        role="radio"
        segments={segments}
        value={mealPeriod}
        onChange={selectMealPeriod}
      />
    </Field>
  );
}
