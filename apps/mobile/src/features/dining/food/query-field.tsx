import { startTransition, useState } from 'react';
import { SearchField } from '../../../ui/search-field';

interface QueryFieldProps {
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
  onQueryChange: (query: string) => void;
}

/** Holds its own text, so that a keystroke shows at once and the results follow in an interruptible render. */
export function QueryField({ onQueryChange, ...props }: QueryFieldProps) {
  const [text, setText] = useState('');
  return (
    <SearchField
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        startTransition(() => onQueryChange(newText.trim()));
      }}
      {...props}
    />
  );
}
