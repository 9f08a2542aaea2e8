import { useState, type ReactNode } from 'react';

import { ClosedDayList } from '@/components/features/manage/ClosedDayList';
import { ClosedDaySheet } from '@/components/features/manage/ClosedDaySheet';
import { Screen } from '@/components/layout/Screen';
import { ServiceDateContent } from '@/components/layout/ServiceDateContent';
import { BackHeader } from '@/components/navigation/BackHeader';
import { Button } from '@/components/ui/Button';

export function ClosedDaysScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<BackHeader title="Closed days" />}
      footer={<Button label="Add closed days" icon="add" onPress={() => setIsAdding(true)} />}
    >
      <ServiceDateContent subject="the closed days">
        {(today) => (
          <>
            <ClosedDayList today={today} />
            {isAdding && <ClosedDaySheet today={today} onClose={() => setIsAdding(false)} />}
          </>
        )}
      </ServiceDateContent>
    </Screen>
  );
}
