import type { ReactNode } from 'react';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useExportMenu } from '@/hooks/useCsvExport';
import { useStaffMembers } from '@/hooks/useStaffMembers';
import { useClosedDays } from '@/hooks/useStaffSchedule';
import { formatDateRange } from '@/lib/dateRanges';
import { summarizeStaffMembers } from '@/lib/manage/staffMembers';

export function ManageLinks(): ReactNode {
  const navigation = useAppNavigation();
  const nextClosedDay = useClosedDays().data?.closedDays[0];
  const members = useStaffMembers().data?.members;
  const exportMutation = useExportMenu();

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        iconTone="warning"
        title="Closed days"
        subtitle={nextClosedDay ? `Next: ${formatDateRange(nextClosedDay)}` : 'Holidays and breaks'}
        onPress={() => navigation.navigate('ClosedDays')}
      />
      <ListRow
        icon="people-outline"
        iconTone="info"
        title="Team"
        subtitle={members ? summarizeStaffMembers(members) : 'Managers and kitchen staff'}
        onPress={() => navigation.navigate('StaffMembers')}
      />
      <ListRow
        icon="cloud-upload-outline"
        iconTone="success"
        title="Import a menu"
        subtitle="From a spreadsheet, with a preview"
        onPress={() => navigation.navigate('MenuImport')}
      />
      <ListRow
        icon="download-outline"
        iconTone="success"
        title="Export the menu"
        subtitle="As a spreadsheet"
        isLoading={exportMutation.isPending}
        onPress={exportMutation.mutate}
      />
    </ListCard>
  );
}
