import { memo } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '../../../ui/headers';
import { Text } from '../../../ui/text';

export const SectionHeading = memo(function SectionHeading({ title, note }: { title: string; note?: string }) {
  return (
    <View>
      <SectionLabel title={title} color={note ? 'text' : 'textSecondary'} />
      {note ? (
        <Text variant="secondary" color="textSecondary" className="-mt-1.5 px-1 pb-2">
          {note}
        </Text>
      ) : null}
    </View>
  );
});
