import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PaymentMethodPicker } from '@/components/features/orders/PaymentMethodPicker';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { NameFields } from '@/components/ui/NameFields';
import { useMenu } from '@/hooks/useMenu';
import { countCodePoints } from '@/lib/text';
import { MAX_SPECIAL_REQUEST_LENGTH } from '@/schemas/order';

import { useIsKnownStudent, type OrderForm } from './useOrderForm';

export function OrderFields({ form: { control, setFocus } }: { form: OrderForm }): ReactNode {
  const schoolName = useMenu().data?.schoolName ?? 'this school';
  const isKnownStudent = useIsKnownStudent();
  const specialRequest = useWatch({ control, name: 'specialRequest' });
  const requestLength = countCodePoints(specialRequest.normalize('NFC'));

  return (
    <>
      <NameFields
        control={control}
        setFocus={setFocus}
        paths={{ first: 'firstName', last: 'lastName', next: 'specialRequest' }}
      />
      <FormTextField
        control={control}
        name="specialRequest"
        label="Special request (optional)"
        labelDetail={`${requestLength}/${MAX_SPECIAL_REQUEST_LENGTH}`}
        placeholder="For example, no onions"
        autoComplete="off"
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="paymentMethod"
        label="Pay at pickup with"
        renderControl={(value, onChange) => (
          <PaymentMethodPicker value={value} onChange={onChange} />
        )}
      />
      {!isKnownStudent && (
        <FormField
          control={control}
          name="isStudent"
          renderControl={(value, onChange) => (
            <Card className="px-3">
              <CheckboxRow
                label={`I'm a student at ${schoolName}`}
                value={value}
                onChange={onChange}
              />
            </Card>
          )}
        />
      )}
    </>
  );
}
