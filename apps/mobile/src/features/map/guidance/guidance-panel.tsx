import { getGuidanceProgress } from '@campus-helper/core/guidance/guidance';
import { useKeepAwake } from 'expo-keep-awake';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { navigateBack } from '../../../ui/headers';
import { ProgressBar } from '../../../ui/progress-bar';
import { useBottomInset } from '../../../ui/screen';
import { FLOATING_SHADOW, SCREEN_MARGIN } from '../../../ui/tokens';
import { useBackButton } from '../../../ui/use-back-button';
import { TripFigures } from '../directions/trip-figures';
import type { Trip } from './trip';

interface GuidancePanelProps {
  trip: Trip;
  onEnd: () => void;
  onHeightChange: (height: number) => void;
}

function TripProgress({ trip: { guidance }, onEnd }: GuidancePanelProps) {
  const { remainingDistanceM, remainingDurationS } = getGuidanceProgress(guidance);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackButton(onEnd);
  return (
    <>
      <ProgressBar fraction={guidance.progressM / guidance.track.lengthM} label="Route progress" height={6} />
      <View className="flex-row flex-wrap items-center gap-3">
        <TripFigures distanceM={remainingDistanceM} durationS={remainingDurationS} />
        <Button variant="secondary" label="End" icon={X} className="min-w-28" onPress={onEnd} />
      </View>
    </>
  );
}

/** The remaining time and "End", or "Done" on arrival. The screen stays awake until then. */
export function GuidancePanel(props: GuidancePanelProps) {
  const paddingBottom = Math.max(useBottomInset(), SCREEN_MARGIN);
  return (
    <View
      className="absolute inset-x-0 bottom-0 rounded-t-sheet bg-surface px-4 pt-5"
      style={[FLOATING_SHADOW, { paddingBottom }]}
      onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
    >
      <View className="w-full max-w-[648px] gap-3 self-center">
        {props.trip.guidance.status === 'arrived' ? (
          <Button label="Done" onPress={navigateBack} />
        ) : (
          <TripProgress {...props} />
        )}
      </View>
    </View>
  );
}
