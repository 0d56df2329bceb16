import { createContext, useContext } from 'react';
import type { Camera } from './camera';

export const CameraContext = createContext<Camera | null>(null);

export function useCamera(): Camera {
  const camera = useContext(CameraContext);
  if (camera === null) {
    throw new Error('A marker, polyline or circle must be inside a MapCanvas');
  }
  return camera;
}
