import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { DisclosureIcon } from './DisclosureIcon';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type ListRowProps = {
  icon: IconName;
  /** Puts the icon on a tile of this tone. */
  iconTone?: Tone;
  title: string;
  subtitle?: string;
  value?: string;
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
};

export function ListRow({
  icon,
  iconTone,
  title,
  subtitle,
  value,
  color = 'text',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isDisabled ? 'textTertiary' : color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className="min-h-[50px] flex-row items-center gap-3 px-1 py-3 active:opacity-60"
    >
      {iconTone ? (
        <IconTile icon={icon} tone={iconTone} />
      ) : (
        <Icon name={icon} color={contentColor} />
      )}
      <View className="flex-1">
        <Text weight={subtitle === undefined ? 'regular' : 'semibold'} color={contentColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" color="textTertiary" numberOfLines={1} className="max-w-[35%]">
          {value}
        </Text>
      )}
      {isLoading && <ActivityIndicator color={colors.textTertiary} aria-hidden />}
      {!isLoading && !isDisabled && <DisclosureIcon />}
    </Pressable>
  );
}
