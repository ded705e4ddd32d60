import { useEffect } from 'react';
import { View } from 'react-native';
import type { BottomSheetProps } from '../../apps/mobile/src/adapters/bottom-sheet';
import type { MapViewProps } from '../../apps/mobile/src/adapters/map-view';

/** Draws nothing. A test reads its props, and calls them to tap or drag the map. */
export function FakeMapView({ onReady }: MapViewProps) {
  useEffect(onReady, [onReady]);
  return null;
}

/** Always expanded. */
export function FakeBottomSheet({ summary, details }: BottomSheetProps) {
  return (
    <View>
      {summary}
      {details}
    </View>
  );
}
