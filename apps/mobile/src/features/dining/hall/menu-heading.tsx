import List from 'lucide-react-native/icons/list';
import { View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import type { HeadingListRow } from '../../../data/food-sections';
import { SectionHeading } from '../food/section-heading';

interface MenuHeadingProps {
  row: HeadingListRow;
  /** Shows a button that opens the list of sections. */
  onJump?: () => void;
}

export function MenuHeading({ row: { title, note }, onJump }: MenuHeadingProps) {
  return (
    <View className="flex-row items-end pr-2.5">
      <View className="flex-1">
        <SectionHeading title={title} note={note} />
      </View>
      {onJump && (
        <IconButton
          icon={List}
          label={`Jump from ${title} to another category`}
          variant="plain"
          className="-mb-1"
          onPress={onJump}
        />
      )}
    </View>
  );
}
