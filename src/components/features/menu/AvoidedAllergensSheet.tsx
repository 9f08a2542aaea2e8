import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { AvoidedAllergenChips } from './AvoidedAllergenChips';

export function AvoidedAllergensSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title="Allergens I avoid"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="textSecondary">
        Items that list these are flagged on the menu and in your cart. Your choices stay on this
        phone.
      </Text>
      <AvoidedAllergenChips />
      <Notice
        tone="warning"
        message="Some items have no allergen list, and recipes can change. If you have an allergy, always ask the cafeteria staff."
      />
    </Sheet>
  );
}
