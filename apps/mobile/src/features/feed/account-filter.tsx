import type { FeedAccount } from '@campus-helper/core/content/schema';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../ui/chip';

interface AccountFilterProps {
  accounts: FeedAccount[];
  /** Null selects all accounts. */
  selectedHandle: string | null;
  onSelect: (handle: string | null) => void;
}

export function AccountFilter({ accounts, selectedHandle, onSelect }: AccountFilterProps) {
  return (
    <View role="radiogroup" aria-label="Account">
      <ChipRow>
        <Chip role="radio" label="All" isSelected={selectedHandle === null} onPress={() => onSelect(null)} />
        {accounts.map(({ handle, displayName }) => (
          <Chip
            key={handle}
            role="radio"
            label={displayName}
            isSelected={handle === selectedHandle}
            onPress={() => onSelect(handle)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
