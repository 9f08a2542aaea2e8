import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RadioButton } from 'react-native-paper';

import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type RadioRowProps = { label: string; icon?: IconName; isSelected: boolean; onPress: () => void };

/** The whole row is the touch target; the radio button alone is exposed to screen readers. */
export function RadioRow({ label, icon, isSelected, onPress }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      <Text aria-hidden className="flex-1 py-2">
        {label}
      </Text>
      <View className="-mr-1">
        <RadioButton.Android
          value={label}
          aria-label={label}
          aria-checked={isSelected}
          status={isSelected ? 'checked' : 'unchecked'}
          color={colors.infoText}
          uncheckedColor={colors.neutralIndicator}
          onPress={() => onPress()}
        />
      </View>
    </Pressable>
  );
}
