import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';
import { Illustration } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  illustration: number;
  title: string;
  message?: string;
  /** Uses a smaller picture, for a sheet or a section of a screen. */
  isCompact?: boolean;
}>;

/** Explains why there is no content. `children` are the buttons for the next step. */
export function EmptyState({
  illustration,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1.5 px-4 py-6">
      <View className="mb-3 rounded-full bg-info p-5">
        <Illustration source={illustration} size={isCompact ? 56 : 92} />
      </View>
      <Heading className="text-center">{title}</Heading>
      {message !== undefined && (
        <Text color="textSecondary" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {children ? <View className="mt-4 min-w-44 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
