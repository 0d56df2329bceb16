import type { LngLatBoundsLike, MapLibreMap } from 'maplibre-gl';
import type { Bounds } from '../../../../domain/geo/coordinate';
import type { Viewport } from '../../../../domain/live/viewport';

export const FIT_OPTIONS = { padding: 64, maxZoom: 17 };

const FIT_DURATION_MS = 600;

export function toLngLatBounds({
  west,
  south,
  east,
  north,
}: Bounds): LngLatBoundsLike {
  return [west, south, east, north];
}

export function fitBounds(map: MapLibreMap, bounds: Bounds): void {
  map.fitBounds(toLngLatBounds(bounds), {
    ...FIT_OPTIONS,
    duration: FIT_DURATION_MS,
  });
}

export function getViewport(map: MapLibreMap): Viewport {
  const bounds = map.getBounds();
  return {
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
    // MapLibre counts zoom levels for 512 px tiles, and `Viewport` for 256.
    zoom: map.getZoom() + 1,
  };
}
