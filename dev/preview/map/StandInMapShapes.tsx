import { useMemo, type CSSProperties, type ReactElement } from 'react';
import type {
  MapCircleProps,
  MapPolylineProps,
} from '../../../src/components/maps/map-views';
import { getPointsPerMetre, toScreen, toWorld } from './camera';
import { useCamera } from './camera-context';
import { getPathTransform, toPathData } from './path-data';

const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export function StandInMapPolyline({
  coordinates,
  color,
  width,
  isDashed = false,
  zIndex = 0,
}: MapPolylineProps): ReactElement {
  const camera = useCamera();
  const { origin, pathData } = useMemo(() => {
    const first = toWorld(coordinates[0] ?? { lat: 0, lng: 0 });
    return { origin: first, pathData: toPathData([coordinates], first) };
  }, [coordinates]);
  const { x, y, scale } = getPathTransform(camera, origin);

  return (
    <svg
      aria-hidden
      data-testid="map-polyline"
      data-point-count={coordinates.length}
      data-dashed={isDashed}
      style={{ ...LAYER_STYLE, zIndex }}
    >
      <path
        d={pathData}
        transform={`translate(${x} ${y}) scale(${scale})`}
        vectorEffect="non-scaling-stroke"
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? `${width} ${width * 2}` : undefined}
      />
    </svg>
  );
}

export function StandInMapCircle({
  center,
  radiusM,
  strokeColor,
  fillColor,
}: MapCircleProps): ReactElement {
  const camera = useCamera();
  const { x, y } = toScreen(camera, toWorld(center));

  return (
    <svg
      aria-hidden
      data-testid="map-circle"
      data-radius-m={radiusM}
      style={LAYER_STYLE}
    >
      <circle
        cx={x}
        cy={y}
        r={radiusM * getPointsPerMetre(camera, center.lat)}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={1.5}
      />
    </svg>
  );
}
