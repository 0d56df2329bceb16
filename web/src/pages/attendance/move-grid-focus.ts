import type { KeyboardEvent } from 'react';

/** The cells that an arrow key passes from `cell`, nearest first. */
function listCellsInDirection(
  cell: HTMLTableCellElement,
  key: string,
): (Element | undefined)[] {
  const rows = [...(cell.closest('tbody')?.rows ?? [])];
  const rowIndex = rows.findIndex(row => row.contains(cell));
  const rowCells = [...(rows[rowIndex]?.cells ?? [])];
  const columnCells = rows.map(row => row.cells[cell.cellIndex]);
  switch (key) {
    case 'ArrowLeft':
      return rowCells.slice(0, cell.cellIndex).reverse();
    case 'ArrowRight':
      return rowCells.slice(cell.cellIndex + 1);
    case 'ArrowUp':
      return columnCells.slice(0, rowIndex).reverse();
    case 'ArrowDown':
      return columnCells.slice(rowIndex + 1);
    default:
      return [];
  }
}

/** Moves the focus to the nearest link or button in the direction of an arrow key. */
export function moveGridFocus(event: KeyboardEvent): void {
  const cell = document.activeElement?.closest('td, th');
  if (
    !(cell instanceof HTMLTableCellElement) ||
    event.altKey ||
    event.metaKey
  ) {
    return;
  }
  const control = listCellsInDirection(cell, event.key)
    .map(other => other?.querySelector<HTMLElement>('a, button'))
    .find(Boolean);
  if (control) {
    event.preventDefault();
    control.focus({ preventScroll: true });
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }
}
