import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type SelectButtonProps = {
  /** Starts the accessible name: "<label>, <value>". */
  label: string;
  value: string | undefined;
  icon?: IconName;
  leadingImage?: ReactNode;
  onPress: () => void;
};

/** Looks like a text field, and opens a picker. */
export function SelectButton({
  label,
  value,
  icon = 'chevron-down',
  leadingImage,
  onPress,
}: SelectButtonProps): ReactNode {
  const text = value ?? 'Choose';
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control border-[1.5px] border-border bg-surface px-3.5 py-2 active:opacity-75"
    >
      {leadingImage}
      <Text color={value === undefined ? 'textTertiary' : 'text'} className="flex-1">
        {text}
      </Text>
      <Icon name={icon} size={18} color="textSecondary" />
    </Pressable>
  );
}
