import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { usePlatform } from '@/context/PlatformContext';
import { deleteStoredQueries } from '@/services/queryStorage';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  return (
    <EmptyState
      illustration={ILLUSTRATIONS.warningSign}
      title="Something went wrong"
      message="Your cart and your orders are still there."
    >
      <Button
        label="Restart Lunchbell"
        onPress={() => deleteStoredQueries().finally(resetErrorBoundary)}
      />
    </EmptyState>
  );
}

export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = usePlatform();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={(error) =>
        crashReporter.recordError(
          error instanceof Error ? error : new Error('A non-Error value was thrown'),
        )
      }
    >
      {children}
    </ErrorBoundary>
  );
}
