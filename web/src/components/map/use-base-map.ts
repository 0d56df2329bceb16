import type { MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { usePanel } from '../../hooks/use-panel';
import { usePanelTheme } from '../../hooks/use-panel-theme';

interface BaseMapState {
  isStyleLoaded: boolean;
  /** False until the style's first tiles are on screen. */
  isDrawn: boolean;
  /** Why the map has no streets. */
  problem: 'noBaseMap' | 'baseMapFailed' | null;
}

/** The `style` that has loaded, or whose failure the plain style has replaced. */
interface LoadResult {
  style: StyleSpecification | string;
  hasFailed: boolean;
  isDrawn: boolean;
}

/** Transparent, so the container's colour shows. */
const PLAIN_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };

/** Keeps the theme's base map on `map`, or a plain style when there is none or its URL fails. */
export function useBaseMap(map: MapLibreMap | null): BaseMapState {
  const { scheme } = usePanelTheme();
  const style = usePanel().baseMap?.[scheme] ?? PLAIN_STYLE;
  const [result, setResult] = useState<LoadResult | null>(null);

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
    const subscriptions = [
      errorSubscription,
      map.on('style.load', () => {
        errorSubscription.unsubscribe();
        setResult({ style, hasFailed, isDrawn: false });
      }),
      map.on('idle', () =>
        setResult(current =>
          current?.isDrawn === false ? { ...current, isDrawn: true } : current,
        ),
      ),
    ];
    map.setStyle(style, { diff: false });
    return () => {
      subscriptions.forEach(subscription => subscription.unsubscribe());
      setResult(null);
    };
  }, [map, style]);

  const current = result?.style === style ? result : null;
  const loadProblem = current?.hasFailed ? 'baseMapFailed' : null;
  return {
    isStyleLoaded: current !== null,
    isDrawn: current?.isDrawn ?? false,
    problem: style === PLAIN_STYLE ? 'noBaseMap' : loadProblem,
  };
}
