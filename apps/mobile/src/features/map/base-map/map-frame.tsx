import { useState, type PropsWithChildren } from 'react';
import { Dimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface Size {
  width: number;
  height: number;
}

/** Measures a full-screen view. Until its first layout, the size is the window's. */
export function useFrameSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can measure as empty.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, updateSize];
}

interface TopOverlayProps extends PropsWithChildren {
  /** Receives the distance from the top of the screen to the bottom of the children. */
  onHeightChange: (height: number) => void;
}

/** Floats its children over the top of the map, below the status bar. */
export function TopOverlay({ onHeightChange, children }: TopOverlayProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-[680px] gap-2 self-center px-4"
      style={{ paddingTop: top + 8 }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
    >
      {children}
    </View>
  );
}
