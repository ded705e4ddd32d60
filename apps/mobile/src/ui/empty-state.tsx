import { useWindowDimensions, View } from 'react-native';
import { Button } from './button';
import { Icon, type LucideIcon } from './icon';
import type { Action } from './notice';
import { Text } from './text';

/** In a shorter window, the state is compact so that its action stays in view. */
const MIN_SPACIOUS_HEIGHT = 700;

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
  const isCompact = useWindowDimensions().height < MIN_SPACIOUS_HEIGHT;
  return (
    <View
      className={`w-full max-w-[400px] grow items-center justify-center self-center ${isCompact ? 'p-2' : 'px-6 pb-16 pt-10'}`}
    >
      <View
        className={`items-center justify-center rounded-full bg-accentSurface ${isCompact ? 'mb-3 size-14' : 'mb-5 size-[88px]'}`}
      >
        <Icon icon={icon} color="accent" size={isCompact ? 26 : 38} strokeWidth={1.75} />
      </View>
      {/* The break strategies keep a single word off the last line. */}
      <Text
        variant="title"
        role="heading"
        lineBreakStrategyIOS="push-out"
        textBreakStrategy="balanced"
        className="max-w-[290px] text-balance text-center"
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
