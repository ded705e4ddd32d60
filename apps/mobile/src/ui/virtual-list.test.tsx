import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './virtual-list';

type Element = ReturnType<typeof screen.getByText>;

function buildList(rows: string[]) {
  return <VirtualList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element: Element): (event: unknown) => void {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the layout event of a row that the data no longer has', () => {
  jest.useFakeTimers();
  render(buildList(['Apple', 'Bagel', 'Cookie']));
  const reportLayout = findLayoutHandler(screen.getByText('Cookie'));

  screen.rerender(buildList(['Apple']));

  expect(() => reportLayout({ nativeEvent: { layout: { width: 390, height: 70 } } })).not.toThrow();
});
