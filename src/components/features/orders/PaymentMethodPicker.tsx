import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { RadioRow } from '@/components/ui/RadioRow';
import { PAYMENT_METHOD_ICONS, PAYMENT_METHOD_LABELS, PAYMENT_METHODS } from '@/constants/labels';
import type { PaymentMethod } from '@/services/generated';

type PaymentMethodPickerProps = {
  value: PaymentMethod | null;
  onChange: (paymentMethod: PaymentMethod) => void;
};

export function PaymentMethodPicker({ value, onChange }: PaymentMethodPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Payment method">
      <ListCard>
        {PAYMENT_METHODS.map((paymentMethod) => (
          <RadioRow
            key={paymentMethod}
            label={PAYMENT_METHOD_LABELS[paymentMethod]}
            icon={PAYMENT_METHOD_ICONS[paymentMethod]}
            isSelected={paymentMethod === value}
            onPress={() => onChange(paymentMethod)}
          />
        ))}
      </ListCard>
    </View>
  );
}
