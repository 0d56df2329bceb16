import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { MapCanvasProps } from '../../../src/components/maps/map-views';
import { useObservable } from '../use-observable';
import { getViewport, type Camera } from './camera';
import { CameraContext } from './camera-context';
import { createCameraController } from './camera-controller';
import { TownLayer } from './TownLayer';
import { useMapGestures } from './use-map-gestures';

const TOWN_BOUNDS = { south: 52.6, west: -1.465, north: 52.65, east: -1.395 };

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  borderRadius: 'inherit',
  isolation: 'isolate',
  userSelect: 'none',
};

export function StandInMapCanvas({
  ref,
  ...props
}: MapCanvasProps): ReactElement {
  const { padding, isInteractive = true } = props;
  const [controller] = useState(() =>
    createCameraController(props.initialBounds ?? TOWN_BOUNDS, padding),
  );
  const camera = useObservable(controller.camera);
  const idleCamera = useObservable(controller.idleCamera);
  const gestures = useMapGestures(controller, props.onPress);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: (bounds, { isAnimated }) =>
        controller.fitBounds({ bounds, padding }, isAnimated),
    }),
    [controller, padding],
  );

  const reportViewport = useEffectEvent((restingCamera: Camera) =>
    props.onViewportChange?.(getViewport(restingCamera, padding)),
  );
  useEffect(() => {
    if (idleCamera !== null) {
      reportViewport(idleCamera);
    }
  }, [idleCamera]);

  return (
    <View
      style={props.style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen in the background has no size.
        if (layout.width > 0 && layout.height > 0) {
          controller.setSize(layout);
        }
      }}
    >
      <div
        role="group"
        aria-label={props.accessibilityLabel}
        data-testid="map"
        style={{
          ...SURFACE_STYLE,
          touchAction: isInteractive ? 'none' : 'auto',
        }}
        {...(isInteractive && gestures)}
      >
        {camera !== null && (
          <CameraContext value={camera}>
            <TownLayer />
            {props.children}
          </CameraContext>
        )}
      </div>
    </View>
  );
}
