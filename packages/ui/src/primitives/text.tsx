import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '../theme/class-names';
import { TEXT_COLOR_CLASSES, type ThemeColor } from '../theme/colors';
import { MAX_FONT_SCALE } from '../theme/font-scale';

const VARIANT_CLASSES = {
  reading: 'font-heading-bold text-5xl text-foreground',
  display: 'font-heading-bold text-3xl text-foreground',
  title: 'font-heading-bold text-2xl text-foreground',
  prompt: 'font-heading-bold text-xl text-foreground',
  value: 'font-heading-bold text-lg text-foreground',
  heading: 'font-heading text-md text-foreground',
  section: 'font-heading text-xs text-muted-foreground',
  body: 'font-body text-base text-foreground',
  strong: 'font-body-semibold text-base text-foreground',
  label: 'font-body-semibold text-sm text-foreground',
  secondary: 'font-body text-sm text-muted-foreground',
  caption: 'font-body text-xs text-muted-foreground',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** Variants that are large already stop scaling earlier, so that a word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  reading: 1.2,
  display: 1.3,
  title: 1.3,
  prompt: 1.5,
  value: 1.5,
  heading: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
}

export function Text({
  variant = 'body',
  color,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={cn(VARIANT_CLASSES[variant], color && TEXT_COLOR_CLASSES[color], className)}
      {...props}
    />
  );
}
