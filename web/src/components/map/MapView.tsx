import 'maplibre-gl/dist/maplibre-gl.css';
import { ActionIcon, Loader, Stack, Tooltip } from '@mantine/core';
import {
  LocateFixed,
  MapPinOff,
  Minus,
  Plus,
  type LucideIcon,
} from 'lucide-react';
import { GPUInitializationError, MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import type { Bounds, Coordinate } from '../../../../domain/geo/coordinate';
import { EmptyState } from '../feedback/EmptyState';
import { FIT_OPTIONS, fitBounds, toLngLatBounds } from './camera';
import { MapContext } from './map-context';
import classes from './MapView.module.css';
import { useBaseMap } from './use-base-map';

setWorkerUrl(workerUrl);

interface MapViewProps {
  label: string;
  /** What the recentre button shows. Null is the whole world. */
  bounds: Bounds | null;
  /** The camera moves to `bounds` at first and whenever this changes, not when only `bounds` does. */
  cameraKey: string;
  recenterLabel: string;
  onClick?: (coordinate: Coordinate) => void;
  /** `MapMarker`, `MapLayers`, and components that use `useMapState`. */
  children?: ReactNode;
}

const WORLD_BOUNDS: Bounds = { south: -50, west: -130, north: 65, east: 150 };

function MapButton({
  icon: Icon,
  label,
  onClick,
}: {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
}): JSX.Element {
  return (
    <Tooltip label={label} position="left">
      <ActionIcon
        variant="default"
        size={40}
        aria-label={label}
        className={classes.button}
        onClick={onClick}
      >
        <Icon size={18} />
      </ActionIcon>
    </Tooltip>
  );
}

function createMap(
  container: HTMLElement,
  label: string,
  bounds: Bounds,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    bounds: toLngLatBounds(bounds),
    fitBoundsOptions: FIT_OPTIONS,
    locale: { 'Map.Title': label },
    attributionControl: { compact: true },
    renderWorldCopies: false,
    dragRotate: false,
    maxPitch: 0,
    maxZoom: 19,
  });
  map.keyboard.disableRotation();
  map.touchZoomRotate.disableRotation();
  return map;
}

function MapCanvas({
  label,
  bounds: contentBounds,
  cameraKey,
  recenterLabel,
  onClick,
  children,
}: MapViewProps): JSX.Element {
  const { t } = useTranslation('web');
  const bounds = contentBounds ?? WORLD_BOUNDS;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const { isStyleLoaded, isDrawn, problem } = useBaseMap(map);
  const mapState = useMemo(
    () => map && { map, isStyleLoaded },
    [map, isStyleLoaded],
  );

  const handleClick = useEffectEvent((coordinate: Coordinate) =>
    onClick?.(coordinate),
  );
  const openMap = useEffectEvent((container: HTMLElement) =>
    createMap(container, label, bounds),
  );
  const recenter = useEffectEvent(() => map && fitBounds(map, bounds));

  useEffect(() => {
    if (containerRef.current === null) {
      return;
    }
    const createdMap = openMap(containerRef.current);
    createdMap.on('click', ({ lngLat: { lat, lng } }) =>
      handleClick({ lat, lng }),
    );
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);
  useEffect(() => {
    recenter();
  }, [cameraKey]);

  return (
    <>
      <div
        ref={containerRef}
        className={classes.canvas}
        data-clickable={onClick && true}
      />
      {mapState && (
        <MapContext value={mapState}>
          {children}
          <Stack gap={8} className={classes.controls}>
            <MapButton
              icon={Plus}
              label={t('map.zoomIn')}
              onClick={() => mapState.map.zoomIn()}
            />
            <MapButton
              icon={Minus}
              label={t('map.zoomOut')}
              onClick={() => mapState.map.zoomOut()}
            />
            <MapButton
              icon={LocateFixed}
              label={recenterLabel}
              onClick={() => fitBounds(mapState.map, bounds)}
            />
          </Stack>
        </MapContext>
      )}
      {!isDrawn && (
        <Loader
          role="progressbar"
          aria-label={t('map.loading')}
          size="sm"
          color="neutral"
          className={classes.loader}
        />
      )}
      {problem && <p className={classes.note}>{t(`map.${problem}`)}</p>}
    </>
  );
}

function UnsupportedMap({ error }: FallbackProps): JSX.Element {
  const { t } = useTranslation('web');
  if (!(error instanceof GPUInitializationError)) {
    throw error;
  }
  return (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title={t('map.unsupportedTitle')}
      message={t('map.unsupportedMessage')}
    />
  );
}

/** Fills its flex parent. Without WebGL it says so, and the rest of the page still works. */
export function MapView(props: MapViewProps): JSX.Element {
  return (
    <div className={classes.root}>
      <ErrorBoundary FallbackComponent={UnsupportedMap}>
        <MapCanvas {...props} />
      </ErrorBoundary>
    </div>
  );
}
