import type { EntranceAccess, RoughStretch, Route } from '@campus-helper/core/api/route';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSetting } from '../../../data/settings/use-settings';
import { formatStepDistance, type Units } from '../../../format/distances';
import { FactLine } from '../fact-line';
import type { Waypoint } from '../waypoint';
import type { RoutePlan } from './use-route-plan';

const ENTRANCE_NOTES = {
  'step-free': { icon: Accessibility, color: 'success', text: 'step-free entrance' },
  steps: { icon: TriangleAlert, color: 'warning', text: 'the entrance has steps' },
  unknown: { icon: CircleQuestionMark, color: 'textSecondary', text: 'the entrance may have steps' },
} as const;

function EntranceNote({ waypoint, access }: { waypoint: Waypoint | null; access: EntranceAccess | undefined }) {
  if (!waypoint || !access) return null;
  const note = ENTRANCE_NOTES[access];
  return <FactLine {...note} text={`${waypoint.name}: ${note.text}`} />;
}

function describeStretch({ name, surface, distanceM }: RoughStretch, units: Units): string {
  return `${surface === 'unpaved' ? 'Unpaved' : 'Rough'} for ${formatStepDistance(distanceM, units)} on ${name}`;
}

/** What someone who avoids stairs needs to know before leaving. */
export function StepFreeNotes({ route, waypoints }: { route: Route; waypoints: RoutePlan['waypoints'] }) {
  const units = useSetting('units');
  return (
    <View className="gap-1">
      <EntranceNote waypoint={waypoints.start} access={route.fromEntrance} />
      <EntranceNote waypoint={waypoints.destination} access={route.toEntrance} />
      {route.roughStretches.map((stretch, index) => (
        <FactLine key={index} icon={TriangleAlert} color="warning" text={describeStretch(stretch, units)} />
      ))}
      <FactLine icon={Info} text="Slopes and curbs are not checked." />
    </View>
  );
}
