import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone; isRound?: boolean };

export function IconTile({ icon, tone = 'info', isRound = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center',
        isRound ? 'rounded-full' : 'rounded-control',
      )}
      style={{ backgroundColor: colors[TONES[tone].background] }}
    >
      <Icon name={icon} size={20} color={TONES[tone].foreground} />
    </View>
  );
}
