import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ROLE_LABELS } from '@/constants/labels';
import { useMenu } from '@/hooks/useMenu';
import { formatFullName } from '@/lib/orders/orders';
import type { User } from '@/services/generated';

const CARD_CLASS = 'flex-row items-center gap-3 p-4';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const schoolName = useMenu().data?.schoolName;
  const roleLabel =
    user.role === 'student' && schoolName ? `${schoolName} student` : ROLE_LABELS[user.role];

  return (
    <Card className={CARD_CLASS}>
      <Avatar firstName={user.firstName} lastName={user.lastName} isLarge />
      <View className="flex-1">
        <Heading>{formatFullName(user)}</Heading>
        <Text variant="small" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <View className="mt-0.5 flex-row items-center gap-1.5">
          <Icon name="shield-checkmark" size={15} color="successText" />
          <Text variant="small" color="textSecondary" className="flex-1">
            {roleLabel}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function ProfileCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className={CARD_CLASS}>
        <View className="h-14 w-14 rounded-full bg-surfaceMuted" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-5 w-1/2" />
          <SkeletonBlock className="h-3.5 w-3/4" />
          <SkeletonBlock className="h-3.5 w-2/3" />
        </View>
      </Card>
    </Skeleton>
  );
}
