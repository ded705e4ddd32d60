import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Circle from 'lucide-react-native/icons/circle';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { playHaptic } from '../../../ui/haptics';
import { BackButton } from '../../../ui/headers';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { FLOATING_SHADOW } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { CURRENT_POSITION_NAME, type EndpointName, type RoutePlan } from './use-route-plan';

const FIELDS = {
  start: { label: 'Start', icon: <Icon icon={Circle} size={16} strokeWidth={3.5} /> },
  destination: { label: 'Destination', icon: <Icon icon={MapPin} color="accent" size={18} /> },
};

interface EndpointCardProps {
  plan: RoutePlan;
  onEdit: (name: EndpointName) => void;
}

function EndpointField({ name, plan, onEdit }: EndpointCardProps & { name: EndpointName }) {
  const { label, icon } = FIELDS[name];
  const isMissing = plan.missingEndpoint === name;
  const text = isMissing ? `Choose a ${name}` : (plan.waypoints[name]?.name ?? CURRENT_POSITION_NAME);
  return (
    <Touchable
      role="button"
      aria-label={`${label}: ${text}`}
      className="min-h-12 flex-row items-center gap-2.5 py-1.5 pl-3.5"
      onPress={() => onEdit(name)}
    >
      <View className="w-5 items-center">{icon}</View>
      <Text weight="medium" color={isMissing ? 'textSecondary' : 'text'} isScaleLimited className="flex-1">
        {text}
      </Text>
    </Touchable>
  );
}

/** The start and destination fields, with Back and Swap. */
export function EndpointCard(props: EndpointCardProps) {
  return (
    <View pointerEvents="box-none" className="flex-row items-start gap-2">
      <BackButton variant="floating" />
      <View
        className="flex-1 flex-row items-center rounded-card border border-border bg-surface"
        style={FLOATING_SHADOW}
      >
        <View className="flex-1">
          <EndpointField name="start" {...props} />
          <View className="ml-11 h-px bg-border" />
          <EndpointField name="destination" {...props} />
        </View>
        <IconButton
          icon={ArrowUpDown}
          label="Swap"
          variant="plain"
          onPress={() => {
            playHaptic('select');
            props.plan.swapEndpoints();
          }}
        />
      </View>
    </View>
  );
}
