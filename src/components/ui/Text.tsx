import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

// Large type grows less with the system text size, as in the platforms' own type scales.
const VARIANTS = {
  hero: { className: 'text-hero tracking-[-2px]', weight: 'extrabold', maxScale: 1 },
  display: { className: 'text-display tracking-[-0.6px]', weight: 'extrabold', maxScale: 1.4 },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold', maxScale: 1.6 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  small: { className: 'text-small', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
} as const;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** Uses tabular figures, for prices and counts. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'text',
  isTabular = false,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      className={clsx(VARIANTS[variant].className, WEIGHT_CLASSES[weight], className)}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
    />
  );
}
