import { useState, type ReactNode } from 'react';

import { QueryContent } from '@/components/layout/QueryContent';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useClosedDays } from '@/hooks/useStaffSchedule';
import type { ClosedDay } from '@/services/generated';

import { ClosedDayRow } from './ClosedDayRow';
import { RemoveClosedDaySheet } from './RemoveClosedDaySheet';

export function ClosedDayList({ today }: { today: string }): ReactNode {
  const closedDaysQuery = useClosedDays();
  const [removedDay, setRemovedDay] = useState<ClosedDay | null>(null);

  return (
    <ScreenScrollView isRefreshable>
      <QueryContent query={closedDaysQuery} subject="the closed days">
        {({ closedDays }) =>
          closedDays.length === 0 ? (
            <EmptyState
              illustration={ILLUSTRATIONS.calendar}
              title="No closed days coming up"
              message="Add holidays and breaks, so nobody orders while the kitchen is closed. Weekends are always closed."
            />
          ) : (
            <ListCard>
              {closedDays.map((closedDay) => (
                <ClosedDayRow
                  key={closedDay.id}
                  closedDay={closedDay}
                  today={today}
                  onRemove={() => setRemovedDay(closedDay)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
      {removedDay && (
        <RemoveClosedDaySheet closedDay={removedDay} onClose={() => setRemovedDay(null)} />
      )}
    </ScreenScrollView>
  );
}
