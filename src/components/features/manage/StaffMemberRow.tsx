import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ROLE_LABELS } from '@/constants/labels';
import { useAccount } from '@/hooks/useAccount';
import { formatFullName } from '@/lib/orders/orders';
import type { User } from '@/services/generated';

type StaffMemberRowProps = { member: User; onPress: () => void };

export function StaffMemberRow({ member, onPress }: StaffMemberRowProps): ReactNode {
  const isCurrentUser = useAccount().data?.id === member.id;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <Avatar firstName={member.firstName} lastName={member.lastName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold" className="min-w-0 shrink">
            {formatFullName(member)}
            {isCurrentUser && ' (you)'}
          </Text>
          <Pill
            label={ROLE_LABELS[member.role]}
            tone={member.role === 'manager' ? 'info' : 'neutral'}
          />
        </View>
        <Text variant="small" color="textTertiary" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
      <DisclosureIcon />
    </Pressable>
  );
}
