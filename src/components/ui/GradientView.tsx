import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GRADIENTS, type GradientName } from '@/constants/theme';

type GradientViewProps = ViewProps & { gradient?: GradientName };

export function GradientView({
  gradient = 'primary',
  className,
  children,
  ...viewProps
}: GradientViewProps): ReactNode {
  return (
    <View className={clsx('overflow-hidden', className)} {...viewProps}>
      <LinearGradient
        colors={GRADIENTS[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
