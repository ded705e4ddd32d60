import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useColors } from './theme';
import { LIMITED_FONT_SCALE } from './tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ className = '', ...props }: SearchFieldProps) {
  const colors = useColors();
  // A placeholder neither wraps nor scrolls, so its size is capped. Typed text has no cap, which is 0.
  const isEmpty = props.value === '';
  return (
    <View className={`min-h-11 flex-row items-center rounded-field bg-fill pl-3 ${className}`}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        className={`min-h-11 min-w-0 flex-1 px-2 py-0 font-regular text-input text-text ${isEmpty ? 'scale-limited' : ''}`}
        maxFontSizeMultiplier={isEmpty ? LIMITED_FONT_SCALE : 0}
        numberOfLines={1}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...props}
      />
      {!isEmpty && (
        <IconButton icon={CircleX} label="Clear search" variant="plain" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
