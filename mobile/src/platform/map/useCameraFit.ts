import { useImperativeHandle, useState } from 'react';

import { fitCamera, type Camera, type Size } from '@/shared/geo/camera';
import type { Bounds, LatLng } from '@/shared/geo/coordinates';
import { getBounds } from '@/shared/geo/viewport';

import type { MapViewProps } from './types';

/** South Korea, shown when there is no point to fit. */
const DEFAULT_BOUNDS: Bounds = [125.9, 33.2, 129.6, 38.5];

export interface MeasuredMapProps extends MapViewProps {
  size: Size;
}

/** Returns the size of the area that `insets` leave uncovered. */
export function getViewportSize({ size, insets }: MeasuredMapProps): Size {
  const coveredHeight = insets ? insets.top + insets.bottom : 0;
  return { width: size.width, height: Math.max(size.height - coveredHeight, 1) };
}

/**
 * Returns the camera that the map must move to. It is a new object after each `fitPoints` call
 * and each change in the bounds of `fittedPoints`, so other renders keep the user's position.
 */
export function useCameraFit(props: MeasuredMapProps): Camera {
  const { ref, fittedPoints } = props;
  const boundsKey = String(getBounds(fittedPoints));

  function createFit(points: LatLng[]): { camera: Camera; boundsKey: string } {
    const camera = fitCamera(getBounds(points) ?? DEFAULT_BOUNDS, getViewportSize(props));
    return { camera, boundsKey };
  }

  const [fit, setFit] = useState(() => createFit(fittedPoints));
  if (fit.boundsKey !== boundsKey) setFit(createFit(fittedPoints));
  useImperativeHandle(ref, () => ({ fitPoints: (points) => setFit(createFit(points)) }));

  return fit.camera;
}
