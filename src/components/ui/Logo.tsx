import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration } from './Illustration';
import logo from '../../../assets/logo.svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View className="overflow-hidden rounded-control">
      <Illustration source={logo} size={size} />
    </View>
  );
}
