import type { MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { usePanel } from '../../hooks/use-panel';
import { usePanelTheme } from '../../hooks/use-panel-theme';

interface BaseMapState {
  isStyleLoaded: boolean;
  /** Why the map has no streets. */
  problem: 'noBaseMap' | 'baseMapFailed' | null;
}

/** Transparent, so the container's colour shows. */
const PLAIN_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };

/** Keeps the theme's base map on `map`, or a plain style when there is none or its URL fails. */
export function useBaseMap(map: MapLibreMap | null): BaseMapState {
  const { scheme } = usePanelTheme();
  const style = usePanel().baseMap?.[scheme];
  // The `style` that finished loading, or whose failure the plain style replaced.
  const [settled, setSettled] = useState<{
    style: unknown;
    hasFailed: boolean;
  }>();

  useEffect(() => {
    if (map === null) {
      return;
    }
    let hasFailed = false;
    // Only an error before `style.load` concerns the style. Later ones are single tiles.
    const errorSubscription = map.on('error', () => {
      errorSubscription.unsubscribe();
      hasFailed = true;
      map.setStyle(PLAIN_STYLE, { diff: false });
    });
    const loadSubscription = map.on('style.load', () => {
      errorSubscription.unsubscribe();
      setSettled({ style, hasFailed });
    });
    map.setStyle(style ?? PLAIN_STYLE, { diff: false });
    return () => {
      errorSubscription.unsubscribe();
      loadSubscription.unsubscribe();
      setSettled(undefined);
    };
  }, [map, style]);

  const isStyleLoaded = settled !== undefined && settled.style === style;
  if (style === undefined) {
    return { isStyleLoaded, problem: 'noBaseMap' };
  }
  return {
    isStyleLoaded,
    problem: settled?.hasFailed ? 'baseMapFailed' : null,
  };
}
