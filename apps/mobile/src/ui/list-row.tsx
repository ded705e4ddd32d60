import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { playHaptic } from './haptics';
import { Icon, type LucideIcon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import type { ColorName } from './tokens';
import { Touchable } from './touchable';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
}

function RowLabel({ title, subtitle, icon, color }: RowLabelProps) {
  return (
    <>
      {icon && <Icon icon={icon} color={color ?? 'textSecondary'} />}
      <View className="flex-1">
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  onPress: () => void;
  /** Replaces the chevron; pass null for an action that opens no screen. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function ListRow({ onPress, disabled, trailing, ...label }: ListRowProps) {
  return (
    <Touchable role="button" className={ROW_CLASS_NAME} onPress={onPress} disabled={disabled}>
      <RowLabel {...label} />
      {trailing === undefined ? <Icon icon={ChevronRight} color="textSecondary" size={18} /> : trailing}
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...label
}: RowLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const colors = useColors();
  return (
    <View className={ROW_CLASS_NAME}>
      <RowLabel {...label} />
      <Switch
        aria-label={label.title}
        value={isOn}
        trackColor={{ false: colors.textSecondary, true: colors.accent }}
        thumbColor={colors.onBrand}
        onValueChange={(value) => {
          playHaptic('select');
          onChange(value);
        }}
      />
    </View>
  );
}
