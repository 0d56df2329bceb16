import { UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { JSX, MouseEvent, ReactNode } from 'react';
import { z } from 'zod';
import { useUrlFilters } from '../../hooks/use-url-filters';
import { useVirtualRows } from '../../hooks/use-virtual-rows';
import classes from './DataTable.module.css';
import { sortRows, type SortValue } from './sort-rows';

export interface Column<Row> {
  key: string;
  header: string;
  /** Only screen readers get the header, as for a column of menus. */
  isHeaderHidden?: boolean;
  /** Pixels or a CSS length. Columns without one share the rest. */
  width?: number | string;
  align?: 'left' | 'center' | 'right';
  render: (row: Row) => ReactNode;
  /** Makes the column sortable. */
  getSortValue?: (row: Row) => SortValue;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** A column's key, with a leading `-` for descending. Default: the order of `rows`. */
  defaultSort?: string | null;
  rowHeight?: number;
  /** A narrower table scrolls sideways. */
  minWidth?: number;
  /** A shortcut for the pointer. A cell must offer the same as a link or a button. */
  onRowClick?: (row: Row) => void;
}

interface HeaderCellProps<Row> {
  column: Column<Row>;
  sort: string | null;
  onSort: (sort: string) => void;
}

const sortSchema = z.object({ sort: z.string().nullable().catch(null) });

const SORT_ICONS = {
  ascending: ArrowUp,
  descending: ArrowDown,
  none: ChevronsUpDown,
};

function getDirection(
  key: string,
  sort: string | null,
): keyof typeof SORT_ICONS {
  if (sort === key) {
    return 'ascending';
  }
  return sort === `-${key}` ? 'descending' : 'none';
}

function HeaderCell<Row>({
  column,
  sort,
  onSort,
}: HeaderCellProps<Row>): JSX.Element {
  const { key, header, isHeaderHidden, width, align, getSortValue } = column;
  const style = { width, textAlign: align };
  if (getSortValue === undefined) {
    return (
      <th scope="col" style={style}>
        {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
      </th>
    );
  }
  const direction = getDirection(key, sort);
  const Icon = SORT_ICONS[direction];
  return (
    <th scope="col" style={style} aria-sort={direction}>
      <UnstyledButton
        className={classes.sort}
        data-align={align}
        onClick={() => onSort(direction === 'ascending' ? `-${key}` : key)}
      >
        {header}
        <Icon size={13} />
      </UnstyledButton>
    </th>
  );
}

/** False for a click on a control, or in a menu or dialog that a cell has opened. */
function isRowClick({ target, currentTarget }: MouseEvent): boolean {
  return (
    target instanceof Element &&
    currentTarget.contains(target) &&
    target.closest('a, button, input, label') === null
  );
}

/** Takes the height that its flex column has left, and renders only the rows in view. The sort order is in the URL. */
export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  defaultSort = null,
  rowHeight = 56,
  minWidth,
  onRowClick,
}: DataTableProps<Row>): JSX.Element {
  const [filters, updateFilters] = useUrlFilters(sortSchema);
  const findSortValueGetter = (sort: string | null) =>
    columns.find(({ key }) => getDirection(key, sort) !== 'none')?.getSortValue;
  const sort = findSortValueGetter(filters.sort) ? filters.sort : defaultSort;
  const getSortValue = findSortValueGetter(sort);
  const sortedRows = getSortValue
    ? sortRows(rows, getSortValue, sort?.startsWith('-') ?? false)
    : rows;

  return (
    <div className={classes.frame}>
      <VirtualTable
        {...{ label, columns, getRowKey, rowHeight, minWidth, onRowClick }}
        rows={sortedRows}
        headerCells={columns.map(column => (
          <HeaderCell
            key={column.key}
            column={column}
            sort={sort}
            onSort={next => updateFilters({ sort: next })}
          />
        ))}
      />
    </div>
  );
}

/** Separate from `DataTable`, so that scrolling renders without sorting again. */
function VirtualTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  rowHeight,
  minWidth,
  onRowClick,
  headerCells,
}: DataTableProps<Row> & {
  rowHeight: number;
  headerCells: ReactNode;
}): JSX.Element {
  const { setScroller, visibleRows, heightBefore, heightAfter } =
    useVirtualRows(rows, rowHeight);
  return (
    <div
      ref={setScroller}
      role="group"
      aria-label={label}
      tabIndex={0}
      className={classes.scroller}
    >
      <table
        aria-label={label}
        aria-rowcount={rows.length + 1}
        className={classes.table}
        style={{ minWidth }}
      >
        <thead>
          <tr aria-rowindex={1}>{headerCells}</tr>
        </thead>
        <tbody>
          <tr aria-hidden style={{ height: heightBefore }} />
          {visibleRows.map(({ row, index }) => (
            <tr
              key={getRowKey(row)}
              aria-rowindex={index + 2}
              className={classes.row}
              data-clickable={onRowClick && true}
              style={{ height: rowHeight }}
              onClick={event => isRowClick(event) && onRowClick?.(row)}
            >
              {columns.map(({ key, align, render }) => (
                <td key={key} style={{ textAlign: align }}>
                  {render(row)}
                </td>
              ))}
            </tr>
          ))}
          <tr aria-hidden style={{ height: heightAfter }} />
        </tbody>
      </table>
    </div>
  );
}
