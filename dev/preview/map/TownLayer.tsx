import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTheme } from '../../../src/themes/use-theme';
import { useCamera } from './camera-context';
import { drawTown } from './draw-town';

export function TownLayer(): ReactElement {
  const camera = useCamera();
  const theme = useTheme();
  const canvas = useRef<HTMLCanvasElement>(null);
  const pixelRatio = window.devicePixelRatio;

  useLayoutEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (context) {
      context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
      drawTown(context, camera, theme);
    }
  }, [camera, theme, pixelRatio]);

  return (
    <canvas
      ref={canvas}
      width={camera.width * pixelRatio}
      height={camera.height * pixelRatio}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
