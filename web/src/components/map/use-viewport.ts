import { useEffect, useState } from 'react';
import { addOverscan, type Viewport } from '../../../../domain/live/viewport';
import { getViewport } from './camera';
import { useMapState } from './map-context';

/** What the map showed when its camera last came to rest, with a margin. */
export function useViewport(): Viewport {
  const { map } = useMapState();
  const [viewport, setViewport] = useState(() => addOverscan(getViewport(map)));
  useEffect(() => {
    const subscription = map.on('moveend', () =>
      setViewport(addOverscan(getViewport(map))),
    );
    return () => subscription.unsubscribe();
  }, [map]);
  return viewport;
}
