import { View } from 'react-native';
import { Button } from './button';
import { Icon, type LucideIcon } from './icon';
import type { Action } from './notice';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  /** One line that says what happened. */
  title: string;
  message?: string;
  action?: Action & { isBusy?: boolean };
  secondaryAction?: Action;
}

/** The empty, error or offline state of a screen. Put it in a list or a `ScrollBody`, so that large text scrolls. */
export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[400px] grow items-center justify-center self-center px-6 pb-16 pt-10">
      <View className="size-[88px] items-center justify-center rounded-full bg-accentSurface">
        <Icon icon={icon} color="accent" size={38} strokeWidth={1.75} />
      </View>
      {/* The break strategies keep a single word off the last line. */}
      <Text
        variant="title"
        role="heading"
        lineBreakStrategyIOS="push-out"
        textBreakStrategy="balanced"
        className="mt-5 max-w-[290px] text-balance text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" className="mt-1.5 text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-6 gap-2 self-stretch">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}
