import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';

type HeaderProps = PropsWithChildren<{ leadingButton: ReactNode; title?: string }>;

/** `children` fill the space after the title, aligned to the trailing edge. */
export function Header({ leadingButton, title, children }: HeaderProps): ReactNode {
  return (
    <View className="min-h-[58px] flex-row items-center gap-2 pl-2.5 pr-4">
      <View className="mr-auto shrink flex-row items-center gap-1.5">
        {leadingButton}
        {title !== undefined && (
          <Heading numberOfLines={1} className="shrink">
            {title}
          </Heading>
        )}
      </View>
      {/* In Yoga, a wrapper around a `flex-1` child would take the title's width too. */}
      {children}
    </View>
  );
}
