import { Marker, type PositionAnchor } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import type { Coordinate } from '../../../../domain/geo/coordinate';
import { useMapState } from './map-context';

interface MapMarkerProps {
  coordinate: Coordinate;
  anchor?: PositionAnchor;
  zIndex?: number;
  /** Makes the marker draggable. */
  onDrag?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

function createMarker(anchor: PositionAnchor, draggable: boolean): Marker {
  const element = document.createElement('div');
  // Without a role, MapLibre would make the wrapper a button around the real one.
  element.role = 'none';
  return new Marker({ element, anchor, draggable });
}

export function MapMarker({
  coordinate: { lat, lng },
  anchor = 'center',
  zIndex = 0,
  onDrag,
  children,
}: MapMarkerProps): JSX.Element {
  const { map } = useMapState();
  const [marker] = useState(() => createMarker(anchor, onDrag !== undefined));
  const handleDrag = useEffectEvent(() => onDrag?.(marker.getLngLat()));

  useLayoutEffect(() => {
    marker.setLngLat([lng, lat]);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lat, lng, zIndex]);
  useEffect(() => {
    const subscription = marker.addTo(map).on('drag', () => handleDrag());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}
