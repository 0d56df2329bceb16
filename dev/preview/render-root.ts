import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders into the page's `#root` element. */
export function renderRoot(element: ReactNode): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('The page has no element with the id "root"');
  }
  createRoot(container).render(element);
}
