import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useSchoolTime } from '@/hooks/useAvailability';
import { useMenu } from '@/hooks/useMenu';
import { formatDate } from '@/lib/dates';
import { formatGreeting } from '@/lib/greeting';

export function Greeting(): ReactNode {
  const schoolTime = useSchoolTime();
  const firstName = useAccount().data?.firstName;
  const schoolName = useMenu().data?.schoolName;
  const formattedDate = schoolTime && formatDate(schoolTime.date, 'long');

  return (
    <View>
      <Heading variant="display" numberOfLines={2}>
        {formatGreeting(schoolTime?.timeOfDay, firstName)}
      </Heading>
      <Text variant="small" color="textSecondary" className="min-h-5">
        {[formattedDate, schoolName].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
