import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

type SignInHeadingProps = PropsWithChildren<{ illustration: number; title: string }>;

/** `children` is the text below the title. */
export function SignInHeading({ illustration, title, children }: SignInHeadingProps): ReactNode {
  return (
    <View className="gap-1.5 pb-1.5 pt-2">
      <View className="mb-3 self-start rounded-sheet bg-info p-3">
        <Illustration source={illustration} size={56} />
      </View>
      <Heading variant="display">{title}</Heading>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}
