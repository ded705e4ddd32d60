// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export type VirtualListRef<Row> = FlashListRef<Row>;
export type VirtualListProps<Row> = FlashListProps<Row> & { ref?: Ref<VirtualListRef<Row>> };

const HasRowContext = createContext<(index: number) => boolean>(() => false);

/** FlashList throws when a row's layout event arrives after the data has shrunk past its index, as in a search. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const hasRow = use(HasRowContext);

  function reportLayout(event: LayoutChangeEvent): void {
    if (hasRow(index)) onLayout?.(event);
  }

  return <View onLayout={reportLayout} {...props} />;
}

/** The app's virtualized list: a FlashList that is safe when its data shrinks. */
export function VirtualList<Row>({ ref, ...props }: VirtualListProps<Row>) {
  const listRef = useRef<VirtualListRef<Row>>(null);
  const hasRow = useCallback((index: number) => listRef.current?.getLayout(index) !== undefined, []);
  useImperativeHandle(ref, () => listRef.current as VirtualListRef<Row>);
  return (
    <HasRowContext value={hasRow}>
      <FlashList ref={listRef} CellRendererComponent={Cell} {...props} />
    </HasRowContext>
  );
}
