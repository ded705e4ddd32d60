import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Theme, useColorSchemeName } from './theme';
import { SCREEN_MARGIN } from './tokens';

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, a tap outside, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  footer?: ReactNode;
}

/** A modal panel at the bottom of the screen, visible while it is mounted. Its content scrolls. */
export function ModalSheet({ title, onClose, footer, children }: ModalSheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a separate view hierarchy, which needs the color variables again. */}
      <Theme scheme={useColorSchemeName()}>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <View
            className="w-full max-w-[680px] shrink self-center rounded-t-sheet border border-b-0 border-border bg-background"
            style={{ paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }}
            // The escape gesture reaches only a native ancestor of the focused element.
            collapsable={false}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-3">
              <Text variant="title" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" variant="fill" onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-3 px-4 py-2">
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pt-2">{footer}</View> : null}
          </View>
        </View>
      </Theme>
    </Modal>
  );
}
