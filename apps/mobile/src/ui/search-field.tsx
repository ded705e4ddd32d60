import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useColors } from './theme';
import { FLOATING_SHADOW } from './tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a field over the map. */
  isFloating?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ isFloating = false, className = '', ...props }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View
      className={`min-h-11 flex-row items-center rounded-field pl-3 ${isFloating ? 'bg-surface' : 'bg-fill'} ${className}`}
      style={isFloating && FLOATING_SHADOW}
    >
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        className="min-h-11 min-w-0 flex-1 px-2 py-0 font-regular text-input text-text"
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={CircleX} label="Clear search" variant="plain" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
