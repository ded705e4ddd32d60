import { ActivityIndicator } from 'react-native';
import { Icon, type LucideIcon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-accent', color: 'onAccent' },
  secondary: { className: 'min-h-[52px] bg-fill', color: 'text' },
  destructive: { className: 'min-h-[52px] bg-dangerSurface', color: 'danger' },
  plain: { className: 'min-h-11', color: 'accent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  className = '',
  onPress,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${variantClassName} ${className}`}
      onPress={isBusy ? undefined : onPress}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon icon={icon} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
