import { memo, useMemo, type JSX } from 'react';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import {
  listRouteLines,
  type RouteLine,
} from '../../../domain/route/route-lines';
import { useTheme } from '../../themes/use-theme';
import { usePlatformViews } from '../platform-views';
import { StopMarker } from './StopMarker';

const LINE_WIDTH = 4;

interface RouteLayersProps {
  route: RecordedRoute;
  /** The route after this instant is drawn as not yet travelled. */
  time?: number;
  onStopPress?: (time: number) => void;
}

/** A route's lines and numbered stops, as children of a `MapCanvas`. */
export function RouteLayers({
  route,
  time = Infinity,
  onStopPress,
}: RouteLayersProps): JSX.Element {
  const lines = useMemo(() => listRouteLines(route), [route]);
  const currentLine = lines.find(line => line.start < time && time < line.end);

  return (
    <>
      {lines.map(line => (
        <RoutePolyline
          key={line.start}
          line={line}
          isTravelled={line.end <= time}
        />
      ))}
      {currentLine && (
        <RoutePolyline
          isTravelled
          line={currentLine}
          pointCount={currentLine.points.findIndex(({ ts }) => ts > time)}
        />
      )}
      {route.stops.map((stop, index) => (
        <StopMarker
          key={stop.start}
          stop={stop}
          stopNumber={index + 1}
          onPress={onStopPress}
        />
      ))}
    </>
  );
}

interface RoutePolylineProps {
  line: RouteLine;
  isTravelled: boolean;
  /** Draws only this many of the line's first points. */
  pointCount?: number;
}

const RoutePolyline = memo(function RoutePolyline({
  line,
  isTravelled,
  pointCount = line.points.length,
}: RoutePolylineProps): JSX.Element | null {
  const { MapPolyline } = usePlatformViews();
  const { colors, tones } = useTheme();

  return pointCount < 2 ? null : (
    <MapPolyline
      coordinates={line.points.slice(0, pointCount)}
      color={isTravelled ? colors.accentText : tones.neutral.fill}
      width={LINE_WIDTH}
      isDashed={line.isGap}
      zIndex={isTravelled ? 1 : 0}
    />
  );
});
