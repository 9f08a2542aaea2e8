import type { PropsWithChildren, ReactNode } from 'react';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { useRefreshControl } from '@/hooks/useRefreshControl';

/** A screen's scrolling content, with page margins and a 12-point gap between children. */
export function ScreenScrollView({
  isRefreshable = false,
  children,
}: PropsWithChildren<{ isRefreshable?: boolean }>): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <FormScrollView
      contentClassName="grow gap-3 px-4 pb-6 pt-0.5"
      refreshControl={isRefreshable ? refreshControl : undefined}
    >
      {children}
    </FormScrollView>
  );
}
