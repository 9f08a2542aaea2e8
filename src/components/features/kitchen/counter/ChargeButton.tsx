import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PaymentMethodPicker } from '@/components/features/orders/PaymentMethodPicker';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_ICONS } from '@/constants/labels';
import { formatCents } from '@/lib/money';
import type { PaymentMethod } from '@/services/generated';

import { useCounterSize } from './useCounterSize';
import { useBlockTouches } from '../TouchGuard';

const CHARGE_LABELS: Record<PaymentMethod, string> = {
  cash: 'Take cash',
  card: 'Charge credit card',
  student_id: 'Charge student ID',
};

type ChargeButtonProps = {
  totalCents: number;
  paymentMethod: PaymentMethod;
  onChange: (paymentMethod: PaymentMethod) => void;
};

/** Shows what to charge and how. A press changes the payment method. */
export function ChargeButton({
  totalCents,
  paymentMethod,
  onChange,
}: ChargeButtonProps): ReactNode {
  const isCompact = useCounterSize() === 'compact';
  const blockTouches = useBlockTouches();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = CHARGE_LABELS[paymentMethod];
  const total = formatCents(totalCents);

  function selectMethod(selectedMethod: PaymentMethod): void {
    onChange(selectedMethod);
    setIsPickerOpen(false);
    blockTouches();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label} ${total}, change payment method`}
        onPress={() => setIsPickerOpen(true)}
        className={clsx(
          'flex-row items-center gap-2 rounded-control bg-warning px-3 active:opacity-75',
          isCompact ? 'min-h-11' : 'min-h-14',
        )}
      >
        <Icon name={PAYMENT_METHOD_ICONS[paymentMethod]} color="warningText" />
        <View className="flex-1 flex-row items-center gap-1">
          <Text
            variant={isCompact ? 'small' : 'body'}
            weight="medium"
            maxFontSizeMultiplier={1.4}
            color="warningText"
            className="shrink"
          >
            {label}
          </Text>
          <Icon name="chevron-down" size={16} color="warningText" />
        </View>
        <Text
          variant={isCompact ? 'title' : 'display'}
          weight="extrabold"
          color="warningText"
          isTabular
        >
          {total}
        </Text>
      </Pressable>
      {isPickerOpen && (
        <Sheet title="How is the student paying?" onClose={() => setIsPickerOpen(false)}>
          <PaymentMethodPicker value={paymentMethod} onChange={selectMethod} />
        </Sheet>
      )}
    </>
  );
}
