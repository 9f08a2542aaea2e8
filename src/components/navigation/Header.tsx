import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';

type HeaderProps = PropsWithChildren<{ leadingButton: ReactNode; title?: string }>;

/** `children` fill the space after the title, aligned to the trailing edge. */
export function Header({ leadingButton, title, children }: HeaderProps): ReactNode {
  return (
    <View className="min-h-[58px] flex-row items-center gap-1.5 pl-2.5 pr-4">
      {leadingButton}
      {title !== undefined && (
        <Heading numberOfLines={1} className="shrink">
          {title}
        </Heading>
      )}
      <View className="grow flex-row items-center justify-end gap-2">{children}</View>
    </View>
  );
}
