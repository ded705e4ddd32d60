import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useToasts } from './toast-store';
import { FLOATING_SHADOW, SCREEN_MARGIN } from './tokens';
import { Touchable } from './touchable';

const ENTERING_ANIMATION = FadeInDown.duration(160);

/** Draws the current toast at the bottom of its parent while the screen is focused. `Screen` includes one. */
export function ToastOutlet({ bottomInset = 0 }: { bottomInset?: number }) {
  const { subscribe, getToast, dismissToast } = useToasts();
  const toast = useSyncExternalStore(subscribe, getToast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, action, isPersistent } = toast;
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={{ position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: bottomInset + 12 }}
    >
      <View
        role="status"
        className="min-h-12 flex-row flex-wrap content-center items-center justify-end rounded-button bg-text"
        style={FLOATING_SHADOW}
      >
        <Text variant="secondary" color="background" className="min-w-48 flex-1 px-4 py-3">
          {message}
        </Text>
        <View className="flex-row items-center">
          {action && (
            <Touchable
              role="button"
              className="min-h-12 justify-center px-4"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            >
              <Text variant="secondary" weight="bold" color="background">
                {action.label}
              </Text>
            </Touchable>
          )}
          {isPersistent && (
            <IconButton icon={X} label="Dismiss" variant="plain" color="background" onPress={dismissToast} />
          )}
        </View>
      </View>
    </Animated.View>
  );
}
