import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type MetricCardProps = {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  isIconHidden: boolean;
};

export function MetricCard({ icon, tone, label, value, isIconHidden }: MetricCardProps): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      className="grow flex-row items-center gap-2 p-3"
    >
      {!isIconHidden && <IconTile icon={icon} tone={tone} isRound />}
      <View className="shrink">
        <Text variant="caption" weight="medium" color="textTertiary">
          {label}
        </Text>
        <Text variant="title">{value}</Text>
      </View>
    </Card>
  );
}
