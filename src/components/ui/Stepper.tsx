import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { LiveText } from './LiveText';

type StepButtonProps = {
  icon: 'add' | 'remove';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
};

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name={icon} size={18} color={isDisabled ? 'neutralIndicator' : 'text'} />
    </Pressable>
  );
}

type StepperProps = {
  /** Completes the buttons' accessible names: "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center rounded-full bg-surfaceMuted">
      <StepButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <LiveText weight="bold" isTabular className="pointer-events-none -mx-2 min-w-5 text-center">
        {value}
      </LiveText>
      <StepButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
