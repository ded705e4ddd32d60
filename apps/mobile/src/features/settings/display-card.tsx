import { View } from 'react-native';
import type { Settings } from '../../data/settings/settings-repository';
import { useSetting, useUpdateSettings } from '../../data/settings/use-settings';
import { RowCard } from '../../ui/card';
import { SegmentedControl, type Segment } from '../../ui/segmented-control';
import { Text } from '../../ui/text';

const DISTANCE_SEGMENTS = [
  { value: 'imperial', label: 'Miles' },
  { value: 'metric', label: 'Kilometers' },
] as const;

const TEMPERATURE_SEGMENTS = [
  { value: 'F', label: '°F' },
  { value: 'C', label: '°C' },
] as const;

const APPEARANCE_SEGMENTS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

type ChoiceKey = 'units' | 'tempUnit' | 'appearance';

interface ChoiceRowProps<Key extends ChoiceKey> {
  title: string;
  settingKey: Key;
  segments: readonly Segment<Settings[Key]>[];
}

function ChoiceRow<Key extends ChoiceKey>({ title, settingKey, segments }: ChoiceRowProps<Key>) {
  const value = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-2 pl-4 pr-2">
      <Text weight="medium">{title}</Text>
      <SegmentedControl
        label={title}
        segments={segments}
        value={value}
        className="min-w-[58%] max-w-full"
        onChange={(newValue) => updateSettings({ [settingKey]: newValue })}
      />
    </View>
  );
}

export function DisplayCard() {
  return (
    <RowCard>
      <ChoiceRow title="Distance" settingKey="units" segments={DISTANCE_SEGMENTS} />
      <ChoiceRow title="Temperature" settingKey="tempUnit" segments={TEMPERATURE_SEGMENTS} />
      <ChoiceRow title="Appearance" settingKey="appearance" segments={APPEARANCE_SEGMENTS} />
    </RowCard>
  );
}
