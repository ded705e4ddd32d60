import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

type Element = ReturnType<typeof screen.getByText>;

function getRowOffset(element: Element | null): number {
  if (!element) return 0;
  const top: unknown = StyleSheet.flatten(element.props.style)?.top;
  return typeof top === 'number' ? top : getRowOffset(element.parent);
}

/** Returns the matching texts from top to bottom. FlashList recycles its rows, so the tree's order differs. */
export function listTexts(pattern: RegExp): unknown[] {
  return screen
    .getAllByText(pattern)
    .sort((left, right) => getRowOffset(left) - getRowOffset(right))
    .map((element) => element.props.children);
}
