import type { JSX, ReactNode } from 'react';
import { useVirtualRows } from '../../hooks/use-virtual-rows';
import classes from './VirtualList.module.css';

interface VirtualListProps<Row> {
  label: string;
  rows: readonly Row[];
  rowHeight: number;
  getRowKey: (row: Row) => string;
  /** One link or button, which fills the row. */
  renderRow: (row: Row) => ReactNode;
}

/** The list in a `MapPage`'s panel. It renders only the rows in view. */
export function VirtualList<Row>({
  label,
  rows,
  rowHeight,
  getRowKey,
  renderRow,
}: VirtualListProps<Row>): JSX.Element {
  const { setScroller, visibleRows, heightBefore, heightAfter } =
    useVirtualRows(rows, rowHeight);
  return (
    <div ref={setScroller} className={classes.scroller}>
      <ul
        aria-label={label}
        className={classes.list}
        style={{ paddingTop: heightBefore, paddingBottom: heightAfter }}
      >
        {visibleRows.map(({ row, index }) => (
          <li
            key={getRowKey(row)}
            aria-posinset={index + 1}
            aria-setsize={rows.length}
            style={{ height: rowHeight }}
          >
            {renderRow(row)}
          </li>
        ))}
      </ul>
    </div>
  );
}
