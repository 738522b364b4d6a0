import { MeasuredFrame } from '@/platform/map/MeasuredFrame';
import { PinView } from '@/platform/map/PinView';
import type { MapViewProps } from '@/platform/map/types';
import { getViewportSize, type MeasuredMapProps } from '@/platform/map/useCameraFit';
import { getVisibleBounds } from '@/shared/geo/camera';
import type { LatLng } from '@/shared/geo/coordinates';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { useDebouncedValue } from '@/shared/ui/useDebouncedValue';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';

import { drawMap, mapColors, type MapScene } from './drawMap';
import { loadLand, type Land } from './land';
import { getOffset, panCamera } from './projection';
import { useMapGestures } from './useMapGestures';

const CAMERA_IDLE_DELAY_MS = 120;

const pinStyle: CSSProperties = {
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
};

const userDotStyle: CSSProperties = {
  width: 18,
  height: 18,
  border: '3px solid white',
  borderRadius: '50%',
  background: '#2F7CF6',
  boxShadow: '0 0 0 9px #2F7CF633',
  pointerEvents: 'none',
};

function MapCanvas(scene: Omit<MapScene, 'land'>): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [land, setLand] = useState<Land>();

  useEffect(() => {
    loadLand().then(setLand, (error) => console.warn('The map outlines did not load.', error));
  }, []);

  useLayoutEffect(() => {
    if (canvasRef.current) drawMap(canvasRef.current, { ...scene, land });
  }, [scene, land]);

  const background = mapColors[scene.scheme].sea;
  return <canvas ref={canvasRef} aria-busy={!land} style={{ ...scene.size, background }} />;
}

function MeasuredMap(props: MeasuredMapProps): ReactNode {
  const { size, pins, route = [], userLocation, onPinPress, onBoundsChange } = props;
  const { scheme } = useTheme();
  const { camera, origin, handlers } = useMapGestures(props);

  const idleCamera = useDebouncedValue(camera, CAMERA_IDLE_DELAY_MS);
  const reportBounds = useEffectEvent(() => {
    onBoundsChange?.(getVisibleBounds(idleCamera, getViewportSize(props)));
  });
  useEffect(() => reportBounds(), [idleCamera]);

  function getPositionStyle(point: LatLng): CSSProperties {
    const { x, y } = getOffset(camera, point);
    return { position: 'absolute', left: origin.x + x, top: origin.y + y, translate: '-50% -50%' };
  }

  return (
    <div
      {...handlers}
      style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none' }}
    >
      <MapCanvas
        camera={panCamera(camera, { x: 0, y: origin.y - size.height / 2 })}
        size={size}
        scheme={scheme}
        route={route}
      />
      {userLocation && (
        <div
          role="img"
          aria-label="Your location"
          style={{ ...userDotStyle, ...getPositionStyle(userLocation) }}
        />
      )}
      {pins.map((pin) => (
        <button
          key={pin.id}
          aria-label={pin.label}
          aria-pressed={pin.isSelected ?? false}
          onClick={() => onPinPress?.(pin.id)}
          style={{ ...pinStyle, ...getPositionStyle(pin), zIndex: pin.isSelected ? 1 : 0 }}
        >
          <PinView pin={pin} />
        </button>
      ))}
    </div>
  );
}

/** Stands in for react-native-maps, with no tile server. */
export function CanvasMap(props: MapViewProps): ReactNode {
  return (
    <MeasuredFrame label={props.label}>
      {(size) => <MeasuredMap {...props} size={size} />}
    </MeasuredFrame>
  );
}
