import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MAX_ROW_FONT_SCALE = 1.3;

/** Puts fields side by side, or stacks them when a large text size would wrap their labels. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View className={clsx('gap-3', isRow && 'flex-row')}>
      {Children.map(children, (field) => (
        <View className={clsx(isRow && 'flex-1')}>{field}</View>
      ))}
    </View>
  );
}
