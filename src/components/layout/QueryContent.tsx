import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { describeError } from '@/services/errorMessages';
import { ConnectionError } from '@/services/errors';

type QueryContentProps<Data> = {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  /** Completes the error title: "Couldn't load <subject>". */
  subject: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading state, error state or data. A failed refetch keeps the data. */
export function QueryContent<Data>({
  query,
  subject,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  // A query without data clears its error during each retry, which would flash the skeleton.
  const [lastError, setLastError] = useState<Error | null>(null);
  const error = query.data === undefined ? (query.error ?? lastError) : null;
  if (error !== lastError) setLastError(error);

  if (query.data !== undefined) return children(query.data);
  if (error === null) return skeleton;
  return (
    <EmptyState
      illustration={
        error instanceof ConnectionError ? ILLUSTRATIONS.satelliteDish : ILLUSTRATIONS.warningSign
      }
      title={`Couldn't load ${subject}`}
      message={describeError(error)}
    >
      <Button label="Retry" isLoading={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}
