import { useScrollProps } from '../../../ui/screen';
import { usePullToRefresh } from '../../../ui/use-pull-to-refresh';
import { VirtualList, type VirtualListProps } from '../../../ui/virtual-list';
import { useRefreshHours } from '../hours/use-refresh-hours';

interface KeyedRow {
  type: string;
  key: string;
}

const getRowKey = (row: KeyedRow) => row.key;
const getRowType = (row: KeyedRow) => row.type;

/** The virtualized list of a dining screen. A pull checks for new hours and menus. */
export function RowList<Row extends KeyedRow>(props: VirtualListProps<Row>) {
  const refreshControl = usePullToRefresh(useRefreshHours());
  const scrollProps = useScrollProps();
  return (
    <VirtualList
      keyExtractor={getRowKey}
      getItemType={getRowType}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
      {...props}
    />
  );
}
