import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  message: string;
  /** A `danger` notice is an alert, and is announced. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  message,
  tone = 'info',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle-outline',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      className="flex-row items-center gap-2.5 rounded-control px-3"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="small"
        weight="medium"
        color={foreground}
        className="flex-1 py-2.5"
      >
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} className="max-w-[40%]" />}
    </View>
  );
}
