import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PortionChoice } from '../data/diary/portion-choice';
import { Card } from '../ui/card';
import { EntryControls } from './entry-controls';

const MAX_FOOTER_CONTROLS_FRACTION = 0.2;

/**
 * Returns a screen's `EntryControls` for one of two positions. They start in the footer, under the thumb, and move to
 * the scrolling body once large text makes them taller than a fifth of the window.
 */
export function useEntryControls(choice: PortionChoice, onChange: (choice: PortionChoice) => void) {
  const maxHeight = useWindowDimensions().height * MAX_FOOTER_CONTROLS_FRACTION;
  const [heightInFooter, setHeightInFooter] = useState(0);
  const controls = <EntryControls choice={choice} onChange={onChange} />;
  if (heightInFooter > maxHeight) {
    return {
      footerControls: null,
      bodyControls: (
        <Card testID="body-controls" className="p-4">
          {controls}
        </Card>
      ),
    };
  }
  return {
    footerControls: <View onLayout={(event) => setHeightInFooter(event.nativeEvent.layout.height)}>{controls}</View>,
    bodyControls: null,
  };
}
