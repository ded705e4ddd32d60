import { View } from 'react-native';
import { Icon, type LucideIcon } from './icon';
import { FLOATING_SHADOW, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  surface: { className: 'size-11 bg-surface', color: 'text' },
  floating: { className: 'size-11 border border-border bg-surface', color: 'text' },
  fill: { className: 'size-9 bg-fill', color: 'text' },
  accent: { className: 'size-9 bg-accentSurface', color: 'accent' },
  plain: { className: 'size-11', color: 'textSecondary' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isFilled?: boolean;
}

/** A round button. Its touch target is 44 points in every variant. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  isFilled,
  className = '',
  ...props
}: IconButtonProps) {
  const preset = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={`size-11 items-center justify-center ${className}`}
      {...props}
    >
      <View
        className={`items-center justify-center rounded-full ${preset.className}`}
        style={variant === 'floating' && FLOATING_SHADOW}
      >
        <Icon icon={icon} color={color ?? preset.color} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}
