import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from './toast-outlet';
import { FLOATING_SHADOW, SCREEN_MARGIN } from './tokens';

/** Returns the height of the system's home bar, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? 0 : bottom;
}

/** Returns the props that every vertical ScrollView and FlashList shares. The end padding clears a toast. */
export function useScrollProps() {
  const paddingBottom = useBottomInset() + 72;
  return {
    contentContainerStyle: { paddingHorizontal: SCREEN_MARGIN, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    // A hardware keyboard can then scroll content that has no control.
    tabIndex: 0,
  } as const;
}

interface ScreenProps extends PropsWithChildren {
  /** A panel that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** An absolutely positioned background, which extends under the status bar. */
  backdrop?: ReactNode;
}

/** The frame of a screen: background, safe areas, keyboard avoidance, toasts, and a readable width on tablets. */
export function Screen({ footer, backdrop, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: left, paddingRight: right }}>
      {backdrop}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
        <View className="w-full max-w-[680px] flex-1 self-center">
          <View className="flex-1">
            {children}
            <ToastOutlet bottomInset={footer ? 0 : bottomInset} />
          </View>
          {footer ? (
            <View
              className="gap-2.5 rounded-t-sheet bg-surface p-4"
              style={[FLOATING_SHADOW, { paddingBottom: Math.max(bottomInset, SCREEN_MARGIN) }]}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling content of a screen that needs no virtualized list. */
export function ScrollBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <ScrollView
      contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1, gap: 12 }}
      {...scrollProps}
      {...props}
    />
  );
}
