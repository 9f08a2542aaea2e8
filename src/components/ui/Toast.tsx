import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'successIndicator', durationMs: 3000 },
  info: { icon: 'notifications', color: 'accent', durationMs: 6000 },
  error: { icon: 'alert-circle', color: 'accent', durationMs: 6000 },
} as const;

export type ToastOptions = {
  message: string;
  kind?: keyof typeof TOAST_KINDS;
  action?: { label: string; onPress: () => void };
};

type ToastProps = ToastOptions & { bottomOffset: number; onDismiss: () => void };

export function Toast({
  message,
  kind = 'success',
  action,
  bottomOffset,
  onDismiss,
}: ToastProps): ReactNode {
  const { icon, color, durationMs } = TOAST_KINDS[kind];
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={durationMs}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: bottomOffset, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }}
      style={{ marginHorizontal: PAGE_MARGIN }}
      contentStyle={{ marginVertical: 0 }}
    >
      <View className="min-h-12 flex-row items-center gap-2.5">
        <Icon name={icon} color={color} />
        <Text weight="semibold" color="onPrimary" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="accent"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Snackbar>
  );
}
