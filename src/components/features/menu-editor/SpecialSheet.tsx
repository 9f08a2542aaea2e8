import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SelectButton } from '@/components/ui/SelectButton';
import { useSetSpecial } from '@/hooks/useSpecials';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { formatDate, getWeekday, getWeekStart } from '@/lib/dates';
import { findItemWithCategory } from '@/lib/manage/categories';
import { isItemHidden } from '@/lib/manage/menuEditorRows';
import { specialSchema } from '@/schemas/special';
import { describeError } from '@/services/errorMessages';
import type { StaffMenu, WeeklySpecial } from '@/services/generated';

import { EditorItemImage } from './EditorItemImage';
import { ItemPickerSheet } from './ItemPickerSheet';
import { RemoveSpecialButton } from './RemoveSpecialButton';

export type SpecialDraft = { date: string; special: WeeklySpecial | undefined };

type SpecialSheetProps = SpecialDraft & { menu: StaffMenu; onClose: () => void };

/** Starts with the item picker for a day that has no special. */
export function SpecialSheet({ date, special, menu, onClose }: SpecialSheetProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveMutation = useSetSpecial();
  const onSuccess = useSuccessToast('Special saved', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(specialSchema),
    defaultValues: { menuItemId: special?.menuItemId ?? '', note: special?.note ?? '' },
  });
  const { isDirty } = formState;
  const { value: menuItemId, onChange: setMenuItemId } = useController({
    control,
    name: 'menuItemId',
  }).field;
  const selection = findItemWithCategory(menu, menuItemId);
  const day = { weekStart: getWeekStart(date), weekday: getWeekday(date) };

  function selectItem(selectedId: string): void {
    setMenuItemId(selectedId);
    setIsPickerOpen(false);
  }

  if (isPickerOpen || !selection) {
    const closePicker = selection ? () => setIsPickerOpen(false) : onClose;
    return <ItemPickerSheet menu={menu} onSelect={selectItem} onClose={closePicker} />;
  }
  return (
    <FormSheet
      title={`Special for ${formatDate(date, 'short')}`}
      submitLabel="Save special"
      errorMessage={saveMutation.error && describeError(saveMutation.error)}
      hasUnsavedChanges={isDirty}
      isSubmitting={saveMutation.isPending}
      onSubmit={handleSubmit((fields) => saveMutation.mutate({ ...day, ...fields }, { onSuccess }))}
      onClose={onClose}
    >
      <Field label="Item">
        <SelectButton
          label="Item"
          value={selection.item.name}
          leadingImage={<EditorItemImage {...selection} size={40} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {isItemHidden(selection.item, selection.category) && (
        <Notice tone="warning" message="This item is hidden, so students won't see the special." />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="Students see it under the name on Home."
        returnKeyType="done"
      />
      {special && <RemoveSpecialButton special={special} onRemoved={onClose} />}
    </FormSheet>
  );
}
