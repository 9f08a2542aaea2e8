import { useState, type ReactNode } from 'react';

import { DeleteSheet } from '@/components/layout/DeleteSheet';
import { Button } from '@/components/ui/Button';
import { useDeleteSpecial } from '@/hooks/useSpecials';
import { formatDate } from '@/lib/dates';
import { getSpecialDate } from '@/lib/menu/specials';
import type { WeeklySpecial } from '@/services/generated';

type RemoveSpecialButtonProps = { special: WeeklySpecial; onRemoved: () => void };

export function RemoveSpecialButton({ special, onRemoved }: RemoveSpecialButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteSpecial();
  return (
    <>
      <Button
        label="Remove special"
        variant="dangerTonal"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteSheet
          title={`Remove ${formatDate(getSpecialDate(special), 'weekday')}'s special?`}
          message="The special and its note leave Home. The item stays on the menu."
          confirmLabel="Remove"
          successMessage="Special removed"
          mutation={deleteMutation}
          variables={special}
          onDeleted={onRemoved}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
