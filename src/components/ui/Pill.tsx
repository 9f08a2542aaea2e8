import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type PillProps = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-control px-2 py-[3px]"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
