import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useSchedule } from '@/hooks/useAvailability';

import { AccountHero } from './AccountHero';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'repeat-outline', label: 'Reorder your usual' },
  { icon: 'receipt-outline', label: 'See all your past orders' },
  { icon: 'flash-outline', label: 'Your name is filled in for you' },
];

export function SignInInvitation(): ReactNode {
  const navigation = useAppNavigation();
  const isSignInRequired = useSchedule()?.guestOrdersAllowed === false;

  return (
    <View className="gap-4 pb-1">
      <AccountHero />
      <View className="gap-1">
        <Heading variant="display">Lunch in two taps</Heading>
        <Text color="textSecondary">Use your school email. No password needed.</Text>
      </View>
      <View className="gap-2">
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-3">
            <IconTile icon={icon} isRound />
            <Text className="flex-1">{label}</Text>
          </View>
        ))}
      </View>
      <View className="gap-2">
        <Button label="Log in" onPress={() => navigation.navigate('LogIn')} />
        <Button label="Register" variant="tonal" onPress={() => navigation.navigate('Register')} />
      </View>
      <Text variant="small" color="textTertiary" className="text-center">
        {isSignInRequired ? 'You need an account to order.' : 'You can also order as a guest.'}
      </Text>
    </View>
  );
}
