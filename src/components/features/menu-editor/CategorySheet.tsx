import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Illustration } from '@/components/ui/Illustration';
import { SelectButton } from '@/components/ui/SelectButton';
import { getFoodIllustration } from '@/constants/foodIllustrations';
import { useSaveCategory } from '@/hooks/useCategories';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { categorySchema } from '@/schemas/category';
import { describeError } from '@/services/errorMessages';
import { hasErrorCode } from '@/services/errors';
import type { Category } from '@/services/generated';

import { DeleteCategoryButton } from './DeleteCategoryButton';
import { IllustrationPickerSheet } from './IllustrationPickerSheet';

/** Without `category`, the sheet creates one. */
type CategorySheetProps = {
  category?: Category;
  itemCount?: number;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
};

export function CategorySheet({
  category,
  itemCount = 0,
  onSaved,
  onClose,
}: CategorySheetProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveMutation = useSaveCategory(category);
  const finishSave = useSuccessToast('Category saved', onClose);
  const { name = '', illustration = null, active = true } = category ?? {};
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: { name, illustration, active },
  });
  const { value: illustrationKey, onChange: setIllustrationKey } = useController({
    control,
    name: 'illustration',
  }).field;
  const { label, source } = getFoodIllustration(illustrationKey);

  const submitForm = handleSubmit((fields) =>
    saveMutation.mutate(fields, {
      onSuccess: ({ id }) => {
        onSaved?.(id);
        finishSave();
      },
      onError: (error) =>
        setError(hasErrorCode(error, 'duplicate_name') ? 'name' : 'root', {
          message: describeError(error),
        }),
    }),
  );

  return (
    <FormSheet
      title={category ? 'Edit category' : 'New category'}
      submitLabel="Save category"
      errorMessage={formState.errors.root?.message ?? null}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={saveMutation.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label="Illustration" hint="Shown for items that have no picture of their own.">
        <SelectButton
          label="Illustration"
          value={label}
          leadingImage={<Illustration source={source} size={28} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      <FormSwitchRow
        control={control}
        name="active"
        label="Show on the menu"
        description="Turn off to hide it and all its items"
      />
      {category && (
        <DeleteCategoryButton category={category} itemCount={itemCount} onDeleted={onClose} />
      )}
      {isPickerOpen && (
        <IllustrationPickerSheet
          value={illustrationKey}
          onChange={setIllustrationKey}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSheet>
  );
}
