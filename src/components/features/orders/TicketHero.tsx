import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { TicketHeading } from '@/lib/orders/ticket';

type TicketHeroProps = TicketHeading & { illustration: number; hasBackButton: boolean };

export function TicketHero({
  title,
  message,
  illustration,
  hasBackButton,
}: TicketHeroProps): ReactNode {
  const navigation = useAppNavigation();
  useAnnouncement(title);

  return (
    <View className="items-center gap-0.5 pb-1 pt-3">
      <Illustration source={illustration} size={56} />
      <Heading variant="display" color="onPrimary" className="w-full text-center">
        {title}
      </Heading>
      <Text color="onPrimary" className="px-2 text-center">
        {message}
      </Text>
      {hasBackButton && (
        <View className="absolute -left-1.5 top-1">
          <IconButton
            icon="arrow-back"
            label="Back"
            color="onPrimary"
            onPress={navigation.goBack}
          />
        </View>
      )}
    </View>
  );
}
