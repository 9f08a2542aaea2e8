import { useState, type ReactNode } from 'react';

import { AddStaffMemberSheet } from '@/components/features/manage/AddStaffMemberSheet';
import { StaffMemberRow } from '@/components/features/manage/StaffMemberRow';
import {
  StaffMemberSheet,
  type StaffMemberSelection,
} from '@/components/features/manage/StaffMemberSheet';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useStaffMembers } from '@/hooks/useStaffMembers';
import { isLastManager } from '@/lib/manage/staffMembers';

export function StaffMembersScreen(): ReactNode {
  const membersQuery = useStaffMembers();
  const [isAdding, setIsAdding] = useState(false);
  const [selection, setSelection] = useState<StaffMemberSelection | null>(null);

  return (
    <Screen
      header={<BackHeader title="Team" />}
      footer={<Button label="Add a person" icon="add" onPress={() => setIsAdding(true)} />}
    >
      <ScreenScrollView isRefreshable>
        <QueryContent query={membersQuery} subject="the team">
          {({ members }) => (
            <>
              <ListCard>
                {members.map((member) => (
                  <StaffMemberRow
                    key={member.id}
                    member={member}
                    onPress={() =>
                      setSelection({ member, isLastManager: isLastManager(member, members) })
                    }
                  />
                ))}
              </ListCard>
              {members.length === 1 && (
                <EmptyState
                  illustration={ILLUSTRATIONS.cook}
                  title="Add your kitchen staff"
                  message="Each person logs in with their own email, then sees the orders as they come in."
                />
              )}
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
      {isAdding && (
        <AddStaffMemberSheet
          members={membersQuery.data?.members ?? []}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selection && <StaffMemberSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}
