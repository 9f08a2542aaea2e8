import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { usePlatform } from '@/context/PlatformContext';
import type { PhotoChange } from '@/hooks/useMenuItems';
import type { PhotoSource } from '@/platform/types';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-outline', title: 'Take a photo' },
  { source: 'library', icon: 'images-outline', title: 'Choose from your photos' },
] as const;

type PhotoSourceSheetProps = { onPicked: (change: PhotoChange) => void; onClose: () => void };

export function PhotoSourceSheet({ onPicked, onClose }: PhotoSourceSheetProps): ReactNode {
  const { files, openSystemSettings } = usePlatform();
  const pickMutation = useMutation({
    mutationFn: (source: PhotoSource) => files.pickPhoto(source),
    onSuccess: (result) => {
      if (result.status !== 'picked') return;
      onPicked(result);
      onClose();
    },
  });

  return (
    <Sheet title="Photo" onClose={onClose}>
      {pickMutation.data?.status === 'permission_denied' && (
        <Notice
          tone="danger"
          message="Lunchbell isn't allowed to use the camera. Allow it in Settings, or choose from your photos."
          action={{ label: 'Settings', onPress: openSystemSettings }}
        />
      )}
      {pickMutation.isError && (
        <Notice tone="danger" message="That photo couldn't be opened. Try another one." />
      )}
      <View>
        {PHOTO_SOURCES.map(({ source, icon, title }) => (
          <ListRow
            key={source}
            icon={icon}
            iconTone="info"
            title={title}
            isLoading={pickMutation.isPending && pickMutation.variables === source}
            onPress={() => pickMutation.mutate(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
