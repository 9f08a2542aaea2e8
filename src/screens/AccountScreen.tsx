import type { ReactNode } from 'react';

import { GuestAccount } from '@/components/features/account/GuestAccount';
import { SignedInAccount } from '@/components/features/account/SignedInAccount';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StudentHeader } from '@/components/navigation/StudentHeader';
import { useSession } from '@/context/SessionContext';

export function AccountScreen(): ReactNode {
  const { credentials } = useSession();
  return (
    <Screen header={<StudentHeader title="Account" />}>
      {/* The key resets the scroll position at sign-in and sign-out. */}
      <ScreenScrollView key={credentials?.userId} isRefreshable>
        {credentials ? <SignedInAccount /> : <GuestAccount />}
      </ScreenScrollView>
    </Screen>
  );
}
