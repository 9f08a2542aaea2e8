import { useState, type ReactNode } from 'react';

import { RecentOrders } from '@/components/features/orders/RecentOrders';
import { QueryContent } from '@/components/layout/QueryContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount, usePermissions } from '@/hooks/useAccount';
import { useMyOrders } from '@/hooks/useMyOrders';

import { AvoidedAllergensRow } from './AvoidedAllergensRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileCard, ProfileCardSkeleton } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';

export function SignedInAccount(): ReactNode {
  const navigation = useAppNavigation();
  const accountQuery = useAccount();
  const { isStaff, isManager } = usePermissions();
  const hasOrders = Boolean(useMyOrders().data?.length);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <>
      <QueryContent query={accountQuery} subject="your profile" skeleton={<ProfileCardSkeleton />}>
        {(user) => <ProfileCard user={user} />}
      </QueryContent>
      {isStaff && (
        <ListCard>
          <ListRow
            icon="storefront-outline"
            iconTone="accent"
            title="Staff area"
            subtitle={isManager ? 'Orders, menu, team and sales' : 'Orders, prep and pickup'}
            accessibilityLabel="Staff area"
            onPress={() => navigation.navigate('Staff')}
          />
        </ListCard>
      )}
      {accountQuery.data && (!isStaff || hasOrders) && <RecentOrders />}
      <ListCard>
        <AvoidedAllergensRow />
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          color="dangerText"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
