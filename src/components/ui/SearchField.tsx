import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  className?: string;
};

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-control border bg-surface pl-3.5',
        isFocused ? 'border-primary' : 'border-border',
        className,
      )}
    >
      <Icon name="search" size={20} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textTertiary}
        style={{ color: colors.text }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 font-regular text-[16px] outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textTertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
