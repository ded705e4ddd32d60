import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type LucideIcon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  action?: Action;
}

/** A banner within a screen. Its children are text. */
export function Notice({ icon, tone = 'neutral', action, children }: NoticeProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`min-h-11 flex-row flex-wrap content-center items-center justify-end rounded-field ${className}`}>
      <View className="min-w-[64%] flex-1 flex-row items-center gap-2.5 px-3.5 py-2.5">
        <Icon icon={icon} color={color} size={18} />
        <Text variant="secondary" color={color} className="flex-1">
          {children}
        </Text>
      </View>
      {action && (
        <Touchable role="button" className="min-h-11 justify-center px-3.5" onPress={action.onPress}>
          <Text variant="secondary" weight="semibold" color={tone === 'neutral' ? 'accent' : color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
