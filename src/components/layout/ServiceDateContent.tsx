import { Fragment, type ReactNode } from 'react';

import { useAvailability } from '@/hooks/useAvailability';
import { useToday } from '@/hooks/useToday';

import { QueryContent } from './QueryContent';
import { ScreenSkeleton } from './ScreenSkeleton';

type ServiceDateContentProps = { subject: string; children: (today: string) => ReactNode };

/** Renders `children` once the school's date is known, and remounts them when it changes. */
export function ServiceDateContent({ subject, children }: ServiceDateContentProps): ReactNode {
  const { error, isFetching, refetch } = useAvailability();
  const query = { data: useToday(), error, isFetching, refetch };
  return (
    <QueryContent query={query} subject={subject} skeleton={<ScreenSkeleton />}>
      {(today) => <Fragment key={today}>{children(today)}</Fragment>}
    </QueryContent>
  );
}
