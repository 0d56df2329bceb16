import { useVirtualizer } from '@tanstack/react-virtual';
import { useState } from 'react';

interface VirtualRows<Row> {
  /** The `ref` of the element that scrolls. */
  setScroller: (element: HTMLElement | null) => void;
  visibleRows: { row: Row; index: number }[];
  heightBefore: number;
  heightAfter: number;
}

/** Rows beyond each edge, so that Tab always finds the next one. */
const OVERSCAN_ROW_COUNT = 6;

export function useVirtualRows<Row>(
  rows: readonly Row[],
  rowHeight: number,
): VirtualRows<Row> {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- only plain values leave this hook
  const items = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller,
    estimateSize: () => rowHeight,
    overscan: OVERSCAN_ROW_COUNT,
  }).getVirtualItems();
  const startIndex = items[0]?.index ?? 0;
  const endIndex = startIndex + items.length;

  return {
    setScroller,
    visibleRows: rows
      .slice(startIndex, endIndex)
      .map((row, offset) => ({ row, index: startIndex + offset })),
    heightBefore: startIndex * rowHeight,
    heightAfter: (rows.length - endIndex) * rowHeight,
  };
}
