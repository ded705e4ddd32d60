import { Icon, type LucideIcon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface ActionTileProps extends Omit<TouchableProps, 'role'> {
  icon: LucideIcon;
  label: string;
}

/** An icon above its label. Up to four share a wrapping row. */
export function ActionTile({ icon, label, ...props }: ActionTileProps) {
  return (
    <Touchable
      role="button"
      className="min-w-[22%] grow items-center gap-1 rounded-button bg-surface px-1 py-2.5"
      {...props}
    >
      <Icon icon={icon} color="accent" />
      <Text variant="caption" weight="semibold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}
