import GorhomBottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { BottomSheetProps } from '../adapters/bottom-sheet';
import { useBottomInset } from '../ui/screen';
import { useColors } from '../ui/theme';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../ui/tokens';
import { useBackButton } from '../ui/use-back-button';

const HANDLE_HEIGHT = 24;
/** How much of the details the collapsed sheet shows, where the screen is tall enough. */
const DETAILS_PREVIEW_HEIGHT = 130;
/** The share of the parent's height that the collapsed sheet takes with a preview, and at most. */
const PREVIEW_HEIGHT_SHARE = 0.42;
const MAX_COLLAPSED_HEIGHT_SHARE = 0.62;

/** By default the library makes the whole sheet one slider, which hides its controls from VoiceOver. */
const WITHOUT_ACCESSIBILITY_ELEMENT = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const HandleContext = createContext<{ isExpanded: boolean; toggleExpansion: () => void } | null>(null);

/** A button as well, so that the sheet expands without a drag. */
function Handle() {
  const context = use(HandleContext);
  const style = { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 8 } as const;
  const grip = <View className="h-[5px] w-9 rounded-full bg-textSecondary opacity-30" />;
  if (!context) return <View style={style}>{grip}</View>;
  return (
    <Pressable
      role="button"
      aria-label={context.isExpanded ? 'Show less' : 'Show more'}
      hitSlop={10}
      style={style}
      onPress={context.toggleExpansion}
    >
      {grip}
    </Pressable>
  );
}

// The library's own background is an accessibility element that has no function.
function Background({ style }: BottomSheetBackgroundProps) {
  const shape = { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, pointerEvents: 'none' } as const;
  return <View style={[style, shape, FLOATING_SHADOW, { backgroundColor: useColors().surface }]} />;
}

export function BottomSheet(props: BottomSheetProps) {
  const { summary, details, containerHeight, topInset, onClose, onCollapsedHeightChange } = props;
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const bottomPadding = Math.max(useBottomInset(), SCREEN_MARGIN);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [detailsHeight, setDetailsHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(0);

  const minHeight = HANDLE_HEIGHT + summaryHeight + bottomPadding;
  const previewHeight = Math.min(
    minHeight + Math.min(detailsHeight, DETAILS_PREVIEW_HEIGHT),
    containerHeight * PREVIEW_HEIGHT_SHARE,
  );
  const collapsedHeight = Math.round(
    Math.min(Math.max(minHeight, previewHeight), containerHeight * MAX_COLLAPSED_HEIGHT_SHARE),
  );
  const expandedHeight = Math.round(Math.min(minHeight + detailsHeight, containerHeight - topInset));
  const canExpand = expandedHeight > collapsedHeight;
  const isExpanded = canExpand && snapIndex > 0;
  const snapPoints = useMemo(
    () => (canExpand ? [collapsedHeight, expandedHeight] : [collapsedHeight]),
    [canExpand, collapsedHeight, expandedHeight],
  );

  const toggleExpansion = () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
  // The library stays at its last position when the snap point that it rests on is removed.
  const hasLostSnapPoint = snapIndex >= snapPoints.length;
  useEffect(() => {
    if (hasLostSnapPoint) sheetRef.current?.snapToIndex(0);
  }, [hasLostSnapPoint]);
  useBackButton(isExpanded ? toggleExpansion : null);
  useEffect(() => onCollapsedHeightChange(collapsedHeight), [onCollapsedHeightChange, collapsedHeight]);

  return (
    <HandleContext value={canExpand ? { isExpanded, toggleExpansion } : null}>
      <GorhomBottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose={onClose !== undefined}
        handleComponent={Handle}
        backgroundComponent={Background}
        {...WITHOUT_ACCESSIBILITY_ELEMENT}
        onChange={setSnapIndex}
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottomPadding }}>
          <View className="w-full max-w-[680px] self-center px-4">
            <View onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}>{summary}</View>
            <View onLayout={(event) => setDetailsHeight(event.nativeEvent.layout.height)}>{details}</View>
          </View>
        </BottomSheetScrollView>
      </GorhomBottomSheet>
    </HandleContext>
  );
}
