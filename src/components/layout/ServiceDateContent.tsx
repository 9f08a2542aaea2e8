import { Fragment, type ReactNode } from 'react';

import { useAvailability } from '@/hooks/useAvailability';

import { QueryContent } from './QueryContent';
import { ScreenSkeleton } from './ScreenSkeleton';

type ServiceDateContentProps = { subject: string; children: (today: string) => ReactNode };

/** Renders `children` once the school's date is known, and remounts them when it changes. */
export function ServiceDateContent({ subject, children }: ServiceDateContentProps): ReactNode {
  return (
    <QueryContent query={useAvailability()} subject={subject} skeleton={<ScreenSkeleton />}>
      {({ availability: { serviceDate } }) => (
        <Fragment key={serviceDate}>{children(serviceDate)}</Fragment>
      )}
    </QueryContent>
  );
}
