import { startTransition, useState } from 'react';
import { SearchField } from '../../../ui/search-field';
import { useBackButton } from '../../../ui/use-back-button';

interface QueryFieldProps {
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
  onQueryChange: (query: string) => void;
  /** Called by Android's back button, which otherwise clears the text. */
  onCancel?: () => void;
}

/** Holds its own text, so that a keystroke shows at once and the results follow in an interruptible render. */
export function QueryField({ onQueryChange, onCancel, ...props }: QueryFieldProps) {
  const [text, setText] = useState('');

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onQueryChange(newText.trim()));
  }

  useBackButton(onCancel ?? (text === '' ? null : () => changeText('')));
  return <SearchField value={text} onChangeText={changeText} {...props} />;
}
