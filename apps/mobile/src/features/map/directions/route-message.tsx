import { ActivityIndicator, View } from 'react-native';
import { Icon, type LucideIcon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

interface RouteMessageProps {
  /** A spinner takes the position of a missing icon. */
  icon?: LucideIcon;
  title: string;
  message?: string;
}

/** Stands in the sheet where the travel time would. */
export function RouteMessage({ icon, title, message }: RouteMessageProps) {
  const colors = useColors();
  useAnnouncement(icon && title);
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      <View className="size-11 items-center justify-center rounded-full bg-accentSurface">
        {icon ? <Icon icon={icon} color="accent" size={22} /> : <ActivityIndicator aria-hidden color={colors.accent} />}
      </View>
      <View className="flex-1">
        <Text variant="title" role="heading" isScaleLimited>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
