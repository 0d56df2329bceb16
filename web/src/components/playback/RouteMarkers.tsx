import { Tooltip, UnstyledButton } from '@mantine/core';
import { Navigation2, Square } from 'lucide-react';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStop } from '../../../../domain/route/recorded-route';
import type { RoutePosition } from '../../../../domain/route/route-position';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { MapMarker } from '../map/MapMarker';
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

  return stops.map((stop, index) => {
    const name = stop.geofenceName ?? t('stopName', { number: index + 1 });
    const label = `${name} · ${formatTime(stop.start)}–${formatTime(stop.end)}`;
    return (
      <MapMarker key={stop.start} coordinate={stop} zIndex={1}>
        <Tooltip label={label}>
          {/* The timeline has the same stops for the keyboard. */}
          <UnstyledButton
            display="block"
            tabIndex={-1}
            aria-label={label}
            onClick={() => onSeek(stop.start)}
          >
            <StopNumber value={index + 1} />
          </UnstyledButton>
        </Tooltip>
      </MapMarker>
    );
  });
});

export function PositionMarker({
  position,
}: {
  position: RoutePosition;
}): JSX.Element {
  const { bearingDeg } = position;
  return (
    <MapMarker coordinate={position} zIndex={2}>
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
