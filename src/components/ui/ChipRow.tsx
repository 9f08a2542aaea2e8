import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

/** A horizontally scrolling row that extends through its parent's page margins. */
export function ChipRow({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <View className="-mx-4">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
