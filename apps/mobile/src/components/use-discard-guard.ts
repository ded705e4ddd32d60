import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters';
import { navigateBack } from '../ui/headers';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the back button or gesture closes a screen with unsaved changes.
 * Returns a function that closes the screen without the question, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { confirmAction } = useAdapters();
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => {
    void confirmAction(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  // The navigation waits for the render that turns the guard off.
  useEffect(() => {
    if (isClosing && navigation.isFocused()) navigateBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
