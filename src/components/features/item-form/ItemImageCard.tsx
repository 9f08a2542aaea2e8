import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EditorItemImage } from '@/components/features/menu-editor/EditorItemImage';
import { IllustrationPickerSheet } from '@/components/features/menu-editor/IllustrationPickerSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { PhotoChange } from '@/hooks/useMenuItems';
import { findCategory } from '@/lib/manage/categories';
import type { StaffMenu } from '@/services/generated';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import type { ItemFormControl } from './types';

const IMAGE_SIZE = 96;

type ItemImageCardProps = {
  control: ItemFormControl;
  menu: StaffMenu;
  savedPhotoId: string | null;
  photoChange: PhotoChange | null;
  onPhotoChange: (change: PhotoChange) => void;
};

export function ItemImageCard({
  control,
  menu,
  savedPhotoId,
  photoChange,
  onPhotoChange,
}: ItemImageCardProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'photo' | 'illustration' | null>(null);
  const { value: illustration, onChange: setIllustration } = useController({
    control,
    name: 'illustration',
  }).field;
  const categoryId = useWatch({ control, name: 'categoryId' });
  const category = findCategory(menu, categoryId);
  const photoId = photoChange === null ? savedPhotoId : null;
  const hasPhoto = photoId !== null || photoChange?.status === 'picked';

  return (
    <Card className="flex-row items-center gap-3 p-3">
      {photoChange?.status === 'picked' ? (
        <View className="overflow-hidden rounded-control bg-surfaceMuted">
          <Image
            source={photoChange.previewUri}
            accessibilityLabel="New photo"
            style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}
          />
        </View>
      ) : (
        <EditorItemImage item={{ illustration, photoId }} category={category} size={IMAGE_SIZE} />
      )}
      <View className="flex-1 gap-2">
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          variant="tonal"
          size="small"
          onPress={() => setOpenSheet('photo')}
        />
        {hasPhoto ? (
          <Button
            label="Remove photo"
            variant="neutral"
            size="small"
            onPress={() => onPhotoChange({ status: 'removed' })}
          />
        ) : (
          <Button
            label="Change illustration"
            variant="neutral"
            size="small"
            onPress={() => setOpenSheet('illustration')}
          />
        )}
      </View>
      {openSheet === 'photo' && (
        <PhotoSourceSheet onPicked={onPhotoChange} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'illustration' && (
        <IllustrationPickerSheet
          value={illustration}
          clearLabel="Use the category's illustration"
          onChange={setIllustration}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}
