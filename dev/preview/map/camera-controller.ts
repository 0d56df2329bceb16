import type { Bounds } from '../../../domain/geo/coordinate';
import type { MapPadding } from '../../../src/components/maps/map-views';
import { createObservable } from '../../../src/services/observable';
import { fitCamera, interpolateCamera, type Camera, type Size } from './camera';

const ANIMATION_MS = 350;
const IDLE_DELAY_MS = 100;

export type CameraController = ReturnType<typeof createCameraController>;

/** Both cameras are null until the view has a size. */
export function createCameraController(bounds: Bounds, padding: MapPadding) {
  const camera = createObservable<Camera | null>(null);
  const idleCamera = createObservable<Camera | null>(null);
  let initialFit = { bounds, padding };
  let animationFrame = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function setCamera(next: Camera): void {
    cancelAnimationFrame(animationFrame);
    clearTimeout(idleTimer);
    camera.setValue(next);
    idleTimer = setTimeout(() => idleCamera.setValue(next), IDLE_DELAY_MS);
  }

  function updateCamera(update: (current: Camera) => Camera): void {
    const current = camera.getValue();
    if (current !== null) {
      setCamera(update(current));
    }
  }

  function animateCamera(from: Camera, to: Camera, startTime: number): void {
    const progress = Math.min(
      1,
      (performance.now() - startTime) / ANIMATION_MS,
    );
    setCamera(interpolateCamera(from, to, 1 - (1 - progress) ** 3));
    if (progress < 1) {
      animationFrame = requestAnimationFrame(() =>
        animateCamera(from, to, startTime),
      );
    }
  }

  return {
    camera,
    /** The camera as it last came to rest. */
    idleCamera,
    updateCamera,
    setSize: ({ width, height }: Size) => {
      const size = { width, height };
      const current = camera.getValue();
      if (current === null) {
        setCamera(fitCamera(size, initialFit.bounds, initialFit.padding));
        idleCamera.setValue(camera.getValue());
      } else if (current.width !== width || current.height !== height) {
        setCamera({ ...current, ...size });
      }
    },
    fitBounds: (fit: typeof initialFit, isAnimated: boolean) => {
      const current = camera.getValue();
      if (current === null) {
        initialFit = fit;
        return;
      }
      const target = fitCamera(current, fit.bounds, fit.padding);
      if (isAnimated) {
        animateCamera(current, target, performance.now());
      } else {
        setCamera(target);
      }
    },
  };
}
