import { useRef, type DOMAttributes, type MouseEvent } from 'react';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { panCamera, toCoordinate, zoomCamera, type Point } from './camera';
import type { CameraController } from './camera-controller';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

/** Dragging pans, the wheel and a double click zoom, and a click is a tap. */
export function useMapGestures(
  { camera, updateCamera }: CameraController,
  onPress?: (coordinate: Coordinate) => void,
): DOMAttributes<HTMLElement> {
  const lastPoint = useRef<Point | null>(null);
  const isDragging = useRef(false);

  function zoomAt(event: MouseEvent<HTMLElement>, factor: number): void {
    updateCamera(current => zoomCamera(current, factor, getPoint(event)));
  }

  return {
    onPointerDown(event) {
      lastPoint.current = getPoint(event);
      isDragging.current = false;
    },
    onPointerMove(event) {
      if (lastPoint.current === null || event.buttons === 0) {
        lastPoint.current = null;
        return;
      }
      const point = getPoint(event);
      const offset = {
        x: point.x - lastPoint.current.x,
        y: point.y - lastPoint.current.y,
      };
      isDragging.current ||= Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD;
      if (isDragging.current) {
        // Capturing any earlier would take the click away from a marker.
        event.currentTarget.setPointerCapture(event.pointerId);
        lastPoint.current = point;
        updateCamera(current => panCamera(current, offset));
      }
    },
    onClick(event) {
      const current = camera.getValue();
      if (current !== null && !isDragging.current) {
        onPress?.(toCoordinate(current, getPoint(event)));
      }
    },
    onDoubleClick: event => zoomAt(event, 2),
    onWheel: event =>
      zoomAt(event, 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)),
  };
}

function getPoint(event: MouseEvent<HTMLElement>): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}
