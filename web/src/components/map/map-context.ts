import type { MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

interface MapState {
  map: MapLibreMap;
  /** False while a style loads. A new style drops every source and layer. */
  isStyleLoaded: boolean;
}

export const MapContext = createContext<MapState | null>(null);

export function useMapState(): MapState {
  const state = useContext(MapContext);
  if (state === null) {
    throw new Error('useMapState requires a MapView parent');
  }
  return state;
}
