import { View } from 'react-native';
import { useUpdateSettings } from '../../data/settings/use-settings';
import { playHaptic } from '../../ui/haptics';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { TempUnit } from './measurements';
import { SKY_TEXT_COLORS } from './sky-colors';
import { SkyPanel, useSkyColors } from './sky-screen';

const UNITS: TempUnit[] = ['F', 'C'];

export function UnitToggle({ unit: selectedUnit }: { unit: TempUnit }) {
  const updateSettings = useUpdateSettings();
  const [selectedTextColor] = useSkyColors().gradient;
  return (
    <SkyPanel role="radiogroup" aria-label="Temperature unit" radius="field" className="flex-row">
      {UNITS.map((unit) => {
        const isSelected = unit === selectedUnit;
        return (
          <Touchable
            key={unit}
            role="radio"
            aria-checked={isSelected}
            className="h-11 w-12 p-[3px]"
            onPress={() => {
              playHaptic('select');
              updateSettings({ tempUnit: unit });
            }}
          >
            <View className={`flex-1 items-center justify-center rounded-[11px] ${isSelected ? 'bg-onBrand' : ''}`}>
              <Text
                variant="secondary"
                weight="semibold"
                isScaleLimited
                style={{ color: isSelected ? selectedTextColor : SKY_TEXT_COLORS.primary }}
              >
                °{unit}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </SkyPanel>
  );
}
