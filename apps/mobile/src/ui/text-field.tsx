import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown after the value: "kcal", "g". */
  unit?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, unit, error, className = '', onFocus, onBlur, ...props }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const idleBorder = isFocused ? 'border-accent' : 'border-border';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="secondary" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View className={`flex-row items-center rounded-field border bg-surface ${error ? 'border-danger' : idleBorder}`}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          className={`min-h-12 min-w-0 flex-1 py-0 pl-3.5 font-regular text-input text-text ${unit ? 'pr-1' : 'pr-3.5'}`}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit ? (
          <Text color="textSecondary" className="pr-3.5" aria-hidden>
            {unit}
          </Text>
        ) : null}
      </View>
      {error ? (
        <Text variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
