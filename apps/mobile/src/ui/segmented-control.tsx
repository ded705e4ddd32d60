import { View } from 'react-native';
import { playHaptic } from './haptics';
import { Icon, type LucideIcon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** In a row, pass `flex-1` and a minimum width: without a flex basis, Yoga gives the control the whole line. */
  className?: string;
}

/** The segments wrap onto further lines when large text leaves no room. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, segments, value, onChange, className = '' } = props;
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap rounded-field bg-fill ${className}`}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 min-w-11 grow p-[3px]"
            onPress={() => {
              playHaptic('select');
              onChange(segment.value);
            }}
          >
            <View
              className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-[11px] p-1 ${isSelected ? 'bg-raisedSurface' : ''}`}
            >
              {segment.icon && <Icon icon={segment.icon} color={color} size={16} />}
              <Text variant="secondary" weight="semibold" color={color}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
