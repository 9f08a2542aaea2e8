import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';

const MIN_ITEM_ROW_HEIGHT = 96;

/** The combined height of the header, search field, chips, section header and tab bar. */
const MIN_CHROME_HEIGHT = 260;

type MenuListFooterProps = { lastSectionItemCount: number };

/** Is tall enough for a short last section to scroll to the top of the list. */
export function MenuListFooter({ lastSectionItemCount }: MenuListFooterProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const unfilledHeight =
    windowHeight - MIN_CHROME_HEIGHT - lastSectionItemCount * MIN_ITEM_ROW_HEIGHT;
  return (
    <View className="px-8 pb-12 pt-3" style={{ minHeight: Math.max(0, unfilledHeight) }}>
      <Text variant="small" color="textTertiary" className="text-center">
        Order ahead, then pay at pickup.
      </Text>
    </View>
  );
}
