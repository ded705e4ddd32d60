import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import type { ColorName } from './tokens';

/** Goes to the previous screen, or to Dining when a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ variant }: { variant?: 'floating' }) {
  return <IconButton icon={ChevronLeft} label="Back" variant={variant} onPress={navigateBack} />;
}

interface NavigationBarProps {
  /** A string, or a control such as a date button. */
  title?: ReactNode;
  trailing?: ReactNode;
}

/** The top bar of a pushed screen. It has the screen margin. */
export function NavigationBar({ title, trailing }: NavigationBarProps) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <BackButton />
      <View className="flex-1 items-center">
        {typeof title === 'string' ? (
          <Text role="heading" weight="semibold" isScaleLimited numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}

interface LargeTitleProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  trailing?: ReactNode;
}

/** The heading of a tab. Its parent has the screen margin. */
export function LargeTitle({ title, overline, trailing }: LargeTitleProps) {
  return (
    <View className="min-h-[68px] flex-row items-end gap-3 pt-2">
      <View className="flex-1">
        {overline ? (
          <Text variant="secondary" weight="semibold" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

/** The label above a card. */
export function SectionLabel({ title, color = 'textSecondary' }: { title: string; color?: ColorName }) {
  return (
    <Text variant="secondary" weight="semibold" color={color} role="heading" className="px-1 pb-2 pt-4">
      {title}
    </Text>
  );
}
