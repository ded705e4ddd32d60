import { useMemo } from 'react';
import { Text as NativeText, type StyleProp, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useColors } from './theme';
import { LIMITED_FONT_SCALE, type ColorName } from './tokens';

const WEIGHT_CLASSES = {
  light: 'font-light',
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  hero: { className: 'text-hero tracking-[-4px]', weight: 'light', isLarge: true },
  display: { className: 'text-display tracking-[-1px]', weight: 'bold', isLarge: true },
  largeTitle: { className: 'text-largeTitle tracking-[-0.8px]', weight: 'bold', isLarge: true },
  headline: { className: 'text-headline tracking-[-0.6px]', weight: 'bold', isLarge: true },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold', isLarge: false },
  body: { className: 'text-body', weight: 'regular', isLarge: false },
  secondary: { className: 'text-secondary', weight: 'regular', isLarge: false },
  caption: { className: 'text-caption', weight: 'regular', isLarge: false },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** Caps the user's text size. Only for a label in a fixed shape, such as a tab. */
  isScaleLimited?: boolean;
  /** Equal-width digits, for columns of numbers. */
  isTabular?: boolean;
}

/** A nested `Text` inherits nothing, so repeat the parent's `variant` and `color` on it. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isScaleLimited,
  isTabular,
  className = '',
  style,
  ...props
}: TextProps) {
  const colorValue = useColors()[color];
  const preset = VARIANTS[variant];
  const isLimited = isScaleLimited ?? preset.isLarge;
  // NativeWind resolves the classes again and renders twice for each new `style` object.
  const textStyle = useMemo<StyleProp<TextStyle>>(
    () => [{ color: colorValue }, isTabular && { fontVariant: ['tabular-nums'] }, style],
    [colorValue, isTabular, style],
  );
  return (
    <NativeText
      className={`${preset.className} ${WEIGHT_CLASSES[weight ?? preset.weight]} ${isLimited ? 'scale-limited' : ''} ${className}`}
      style={textStyle}
      maxFontSizeMultiplier={isLimited ? LIMITED_FONT_SCALE : undefined}
      {...props}
    />
  );
}
