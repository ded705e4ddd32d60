import CircleCheck from 'lucide-react-native/icons/circle-check';
import Locate from 'lucide-react-native/icons/locate';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteIcon from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSetting } from '../../../data/settings/use-settings';
import { formatStepDistance, type Units } from '../../../format/distances';
import { playHaptic } from '../../../ui/haptics';
import { Icon, type LucideIcon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { FLOATING_SHADOW } from '../../../ui/tokens';
import { MANEUVER_ICONS } from '../directions/maneuver-icons';
import { getInstruction, type Instruction } from './instruction';
import type { Trip } from './trip';

interface BannerContent {
  icon: LucideIcon;
  title: string;
  text: string;
}

const STATUS_CONTENT = {
  locating: { icon: Locate, title: 'Finding you…', text: 'Check that precise location is on.' },
  rerouting: { icon: RouteIcon, title: 'Rerouting…', text: 'Finding a route from here.' },
  'off-route': { icon: RouteOff, title: 'Off route', text: 'We couldn’t get a new route. Head back to the line.' },
  'off-campus': { icon: MapPinOff, title: 'You’re off campus', text: 'Guidance starts when you reach the campus.' },
};

const HAPTICS: Partial<Record<Instruction['kind'], 'impact' | 'success'>> = {
  due: 'impact',
  rerouting: 'impact',
  arrived: 'success',
};

function getBannerContent(instruction: Instruction, units: Units, destinationName: string): BannerContent {
  if (instruction.kind === 'arrived') return { icon: CircleCheck, title: 'You’ve arrived', text: destinationName };
  if (!('step' in instruction)) return STATUS_CONTENT[instruction.kind];
  const distanceText = formatStepDistance(instruction.distanceM, units);
  const title = { departure: `Go ${distanceText}`, upcoming: `In ${distanceText}`, due: 'Now' }[instruction.kind];
  return { icon: MANEUVER_ICONS[instruction.step.maneuver], title, text: instruction.step.text };
}

/** Announces each instruction once, not at every change of its distance. */
function useInstructionCue(instruction: Instruction, { title, text }: BannerContent): void {
  const playCue = useEffectEvent(() => {
    const haptic = HAPTICS[instruction.kind];
    if (haptic) playHaptic(haptic);
    AccessibilityInfo.announceForAccessibility(`${title}: ${text}`);
  });
  const step = 'step' in instruction ? instruction.step : null;
  useEffect(() => playCue(), [instruction.kind, step]);
}

export function GuidanceBanner({ trip, destinationName = '' }: { trip: Trip; destinationName?: string }) {
  const instruction = getInstruction(trip);
  const content = getBannerContent(instruction, useSetting('units'), destinationName);
  const followingStep = 'step' in instruction ? trip.route.steps[instruction.stepIndex + 1] : undefined;
  useInstructionCue(instruction, content);

  return (
    <View accessible className="rounded-card bg-brand" style={FLOATING_SHADOW}>
      <View className="flex-row items-center gap-4 p-4">
        <Icon icon={content.icon} color="onBrand" size={44} strokeWidth={2.25} />
        <View className="flex-1">
          <Text variant="largeTitle" color="onBrand">
            {content.title}
          </Text>
          <Text variant="title" weight="medium" color="onBrand" isScaleLimited>
            {content.text}
          </Text>
        </View>
      </View>
      {followingStep && (
        <View className="flex-row items-center gap-2 border-t border-brandTrack px-4 py-2.5">
          <Text variant="secondary" weight="semibold" color="onBrand" isScaleLimited>
            Then
          </Text>
          <Icon icon={MANEUVER_ICONS[followingStep.maneuver]} color="onBrand" size={18} />
          <Text variant="secondary" color="onBrand" isScaleLimited className="flex-1">
            {followingStep.text}
          </Text>
        </View>
      )}
    </View>
  );
}
