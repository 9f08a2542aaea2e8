import { useState, type ReactNode } from 'react';

import { QueryContent } from '@/components/layout/QueryContent';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { RangeStepper } from '@/components/ui/RangeStepper';
import { useWeekSpecials } from '@/hooks/useSpecials';
import { SCHOOL_WEEKDAYS } from '@/lib/dates';
import { getFirstEditableWeekStart } from '@/lib/manage/specialsEditor';
import { getSpecialDate } from '@/lib/menu/specials';
import type { StaffMenu } from '@/services/generated';

import { CopyPreviousWeekButton } from './CopyPreviousWeekButton';
import { EmptyMenuState } from './EmptyMenuState';
import { SpecialDayRow } from './SpecialDayRow';
import { SpecialSheet, type SpecialDraft } from './SpecialSheet';

export function SpecialsSection({ menu, today }: { menu: StaffMenu; today: string }): ReactNode {
  const firstWeekStart = getFirstEditableWeekStart(today);
  const [weekStart, setWeekStart] = useState(firstWeekStart);
  const [draft, setDraft] = useState<SpecialDraft | null>(null);
  const specialsQuery = useWeekSpecials(weekStart);

  if (menu.items.length === 0) return <EmptyMenuState title="Specials need items first" />;
  return (
    <ScreenScrollView isRefreshable>
      <RangeStepper
        unit="week"
        date={weekStart}
        today={today}
        minDate={firstWeekStart}
        onChange={setWeekStart}
      />
      <QueryContent key={weekStart} query={specialsQuery} subject="the specials">
        {({ specials }) => (
          <>
            {SCHOOL_WEEKDAYS.map((weekday) => {
              const date = getSpecialDate({ weekStart, weekday });
              const special = specials.find((candidate) => candidate.weekday === weekday);
              return (
                <SpecialDayRow
                  key={weekday}
                  menu={menu}
                  date={date}
                  special={special}
                  isToday={date === today}
                  onPress={() => setDraft({ date, special })}
                />
              );
            })}
            <CopyPreviousWeekButton weekStart={weekStart} specialCount={specials.length} />
          </>
        )}
      </QueryContent>
      {draft && <SpecialSheet {...draft} menu={menu} onClose={() => setDraft(null)} />}
    </ScreenScrollView>
  );
}
