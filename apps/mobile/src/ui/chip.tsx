import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { playHaptic } from './haptics';
import { Icon, type LucideIcon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  /** Use "radio" for one choice of several, "checkbox" for a toggle, and "button" for an action. */
  role: 'radio' | 'checkbox' | 'button';
  /** Without a label, pass `aria-label`. */
  label?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ role, label, icon, isSelected = false, onPress, ...props }: ChipProps) {
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
      onPress={() => {
        playHaptic('select');
        onPress();
      }}
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border py-1 ${label ? 'px-3.5' : 'px-2'} ${
          isSelected ? 'border-text bg-text' : 'border-border bg-surface'
        }`}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        {label ? (
          <Text variant="secondary" weight="medium" color={color} className="shrink">
            {label}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its parent has the screen margin. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
