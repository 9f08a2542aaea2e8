import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PhotoSaveError, useSaveMenuItem, type PhotoChange } from '@/hooks/useMenuItems';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import { buildMenuItemFormValues, menuItemSchema } from '@/schemas/menuItem';
import { describeError } from '@/services/errorMessages';
import { hasErrorCode } from '@/services/errors';
import type { StaffMenu } from '@/services/generated';

import { DeleteItemSheet } from './DeleteItemSheet';
import { ItemFields } from './ItemFields';
import { ItemImageCard } from './ItemImageCard';
import { ItemSwitches } from './ItemSwitches';

/** Without `menuItemId`, the form creates an item. */
type ItemFormProps = { menu: StaffMenu; menuItemId: string | undefined };

export function ItemForm({ menu, menuItemId }: ItemFormProps): ReactNode {
  const navigation = useAppNavigation();
  // Changes are measured from the item as it was on opening, whatever is refetched meanwhile.
  const [item] = useState(() => menu.items.find(({ id }) => id === menuItemId));
  const [photoChange, setPhotoChange] = useState<PhotoChange | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const saveMutation = useSaveMenuItem(item);
  const onSuccess = useSuccessToast(item ? 'Changes saved' : 'Item added', () =>
    setIsFinished(true),
  );
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(menuItemSchema),
    defaultValues: buildMenuItemFormValues(item),
  });
  const errorMessage = formState.errors.root?.message;

  // Leaving waits for a render, so that UnsavedChangesGuard is disabled first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function showSaveError(error: Error): void {
    if (hasErrorCode(error, 'duplicate_name')) {
      const message = 'This category already has an item with that name';
      setError('name', { message }, { shouldFocus: true });
    } else if (error instanceof PhotoSaveError) {
      setError('root', {
        message: `The item is saved, but its photo isn't. ${describeError(error.cause)}`,
      });
    } else {
      setError('root', { message: describeError(error) });
    }
  }

  const submitForm = handleSubmit((fields) =>
    saveMutation.mutate({ fields, photoChange }, { onSuccess, onError: showSaveError }),
  );

  return (
    <Screen
      offlineMessage="No connection. You can save once it's back."
      header={
        <BackHeader title={item ? 'Edit item' : 'New item'}>
          {item && (
            <IconButton
              icon="trash-outline"
              label="Delete item"
              color="dangerText"
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </BackHeader>
      }
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={item ? 'Save changes' : 'Save item'}
            isLoading={saveMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <ItemImageCard
          control={control}
          menu={menu}
          savedPhotoId={item?.photoId ?? null}
          photoChange={photoChange}
          onPhotoChange={setPhotoChange}
        />
        <ItemFields control={control} menu={menu} onNameSubmit={() => setFocus('price')} />
        <ItemSwitches control={control} />
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={(formState.isDirty || photoChange !== null) && !isFinished}
      />
      {item && isConfirmingDelete && (
        <DeleteItemSheet
          item={item}
          onDeleted={() => setIsFinished(true)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
