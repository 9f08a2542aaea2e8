import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

const CARD_CLASS = 'rounded-card bg-surface shadow-card';

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASS, className)} {...viewProps} />;
}

export function PressableCard({ className, ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={clsx(CARD_CLASS, 'active:opacity-75', className)}
      {...pressableProps}
    />
  );
}
