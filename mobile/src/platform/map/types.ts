import type { Ref } from 'react';

import type { Bounds, LatLng } from '@/shared/geo/coordinates';
import type { IconName } from '@/shared/ui/Icon';

export interface MapPin extends LatLng {
  id: string;
  /** The accessible name. */
  label: string;
  color: string;
  /** The diameter in points. */
  size?: number;
  text?: string;
  icon?: IconName;
  /** A short count at the upper right. */
  badge?: string;
  isSelected?: boolean;
}

export interface MapViewHandle {
  fitPoints(points: LatLng[]): void;
}

/** A map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The accessible name. */
  label: string;
  pins: MapPin[];
  /** The camera fits these points at first, and again whenever their bounds change. */
  fittedPoints: LatLng[];
  /** Points joined by a dotted line. */
  route?: LatLng[];
  /** The heights that other views cover at the map's edges. */
  insets?: { top: number; bottom: number };
  userLocation?: LatLng | null;
  /** `false` disables panning and zooming. */
  isInteractive?: boolean;
  onPinPress?: (pinId: string) => void;
  onPress?: (point: LatLng) => void;
  onBoundsChange?: (bounds: Bounds) => void;
}
