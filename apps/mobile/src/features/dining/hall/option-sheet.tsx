import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { RowCard } from '../../../ui/card';
import { playHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/icon';
import { ModalSheet } from '../../../ui/modal-sheet';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** One choice of several. The sheet closes on a choice. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValue, onSelect, onClose } = props;
  return (
    <ModalSheet title={title} onClose={onClose}>
      <RowCard role="radiogroup" aria-label={title}>
        {options.map(({ value, label, detail }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-3"
            onPress={() => {
              playHaptic('select');
              onSelect(value);
              onClose();
            }}
          >
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <Text weight={value === selectedValue ? 'semibold' : 'regular'}>{label}</Text>
              {detail ? (
                <Text variant="secondary" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </View>
            <View className="w-5">{value === selectedValue && <Icon icon={Check} color="accent" />}</View>
          </Touchable>
        ))}
      </RowCard>
    </ModalSheet>
  );
}
