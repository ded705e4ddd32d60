import { AccessibilityInfo, Alert, Appearance, BackHandler, Linking } from 'react-native';
import type { ConfirmAction, Dialer, SystemInterface } from '../adapters/system';

export const confirmAction: ConfirmAction = ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });

export const dialer: Dialer = {
  // canOpenURL can report false on a phone that dials, so an emergency call must not depend on it.
  dial: (telUrl) =>
    Linking.openURL(telUrl).then(
      (result: unknown) => result !== false,
      () => false,
    ),
};

export const systemInterface: SystemInterface = {
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
