import { Tooltip, UnstyledButton } from '@mantine/core';
import { Navigation2, Square } from 'lucide-react';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStop } from '../../../../domain/route/recorded-route';
import type { RoutePosition } from '../../../../domain/route/route-position';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { MapMarker } from '../map/MapMarker';
import { groupStopsByLocation, type NumberedStop } from './group-stops';
import classes from './RouteMarkers.module.css';

interface StopMarkersProps {
  stops: readonly RouteStop[];
  onSeek: (time: number) => void;
}

export function StopNumber({
  value,
  isCurrent = false,
}: {
  value: number;
  isCurrent?: boolean;
}): JSX.Element {
  return (
    <span className={classes.stopNumber} data-current={isCurrent || undefined}>
      {value}
    </span>
  );
}

export const StopMarkers = memo(function StopMarkers({
  stops,
  onSeek,
}: StopMarkersProps): JSX.Element[] {
  const { t } = useTranslation('history');
  const { formatTime } = useFormatters();

  function describeStop({
    geofenceName,
    stopNumber,
    start,
    end,
  }: NumberedStop): string {
    return `${geofenceName ?? t('stopName', { number: stopNumber })} · ${formatTime(start)}–${formatTime(end)}`;
  }

  return groupStopsByLocation(stops).map(group => (
    <MapMarker key={group[0].start} coordinate={group[0]} zIndex={1}>
      <div className={classes.stops}>
        {group.map(stop => (
          <Tooltip key={stop.start} label={describeStop(stop)}>
            {/* The timeline has the same stops for the keyboard. */}
            <UnstyledButton
              tabIndex={-1}
              aria-label={`${stop.stopNumber} · ${describeStop(stop)}`}
              onClick={() => onSeek(stop.start)}
            >
              <StopNumber value={stop.stopNumber} />
            </UnstyledButton>
          </Tooltip>
        ))}
      </div>
    </MapMarker>
  ));
});

/** At rest it lies under a stop's number, which would otherwise be hidden. */
export function PositionMarker({
  position,
}: {
  position: RoutePosition;
}): JSX.Element {
  const { bearingDeg } = position;
  return (
    <MapMarker coordinate={position} zIndex={bearingDeg === null ? 0 : 2}>
      <span className={classes.position} data-moving={bearingDeg !== null}>
        {bearingDeg === null ? (
          <Square size={10} fill="currentColor" />
        ) : (
          <Navigation2
            size={14}
            fill="currentColor"
            style={{ rotate: `${bearingDeg}deg` }}
          />
        )}
      </span>
    </MapMarker>
  );
}
