import { getViewportSize, useCameraFit, type MeasuredMapProps } from '@/platform/map/useCameraFit';
import type { Camera } from '@/shared/geo/camera';
import { useRef, useState, type DOMAttributes, type MouseEvent } from 'react';

import { getPoint, panCamera, zoomCamera, type Offset } from './projection';

const MAX_CLICK_DISTANCE = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

interface MapGestures {
  camera: Camera;
  /** The position of the camera's centre in the view. */
  origin: Offset;
  handlers: DOMAttributes<HTMLElement>;
}

/** Follows the fitted camera, and moves it on a drag, a wheel turn or a double click. */
export function useMapGestures(props: MeasuredMapProps): MapGestures {
  const { insets, isInteractive = true, onPress } = props;
  const fittedCamera = useCameraFit(props);
  const [move, setMove] = useState({ from: fittedCamera, to: fittedCamera });
  const dragRef = useRef<{ start: Offset; camera: Camera } | null>(null);

  const camera = move.from === fittedCamera ? move.to : fittedCamera;
  const viewport = getViewportSize(props);
  const origin = { x: viewport.width / 2, y: (insets?.top ?? 0) + viewport.height / 2 };

  function getPointerOffset(event: MouseEvent): Offset {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    return { x: event.clientX - left - origin.x, y: event.clientY - top - origin.y };
  }

  function zoomAtPointer(event: MouseEvent, factor: number): void {
    setMove({ from: fittedCamera, to: zoomCamera(camera, factor, getPointerOffset(event)) });
  }

  const handlers: DOMAttributes<HTMLElement> = {
    onPointerDown(event) {
      if (!(event.target instanceof HTMLCanvasElement)) return;
      event.target.setPointerCapture(event.pointerId);
      dragRef.current = { start: { x: event.clientX, y: event.clientY }, camera };
    },
    onPointerMove({ clientX, clientY }) {
      const drag = dragRef.current;
      if (!drag) return;
      const offset = { x: clientX - drag.start.x, y: clientY - drag.start.y };
      setMove({ from: fittedCamera, to: panCamera(drag.camera, offset) });
    },
    onPointerUp(event) {
      const start = dragRef.current?.start;
      dragRef.current = null;
      if (!start) return;
      const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
      if (distance <= MAX_CLICK_DISTANCE) onPress?.(getPoint(camera, getPointerOffset(event)));
    },
    onDoubleClick: (event) => zoomAtPointer(event, 2),
    onWheel: (event) => zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)),
  };

  return { camera, origin, handlers: isInteractive ? handlers : {} };
}
