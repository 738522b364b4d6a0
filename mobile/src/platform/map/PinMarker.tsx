import { memo, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { shallowEqual } from 'react-redux';

import { toCoordinate } from './conversions';
import { PinView } from './PinView';
import type { MapPin } from './types';

const SNAPSHOT_DELAY_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface PinMarkerProps {
  pin: MapPin;
  /** The map gives screen readers a marker's title, but also shows it as a callout. */
  hasTitle: boolean;
  onPress?: (pinId: string) => void;
}

/**
 * Android draws a marker from a bitmap of its view. Tracking renews that bitmap continuously,
 * so it runs only from a change of appearance until the view has been drawn.
 */
function TrackedMarker({ pin, hasTitle, onPress }: PinMarkerProps): ReactNode {
  const appearance = [pin.color, pin.icon, pin.text, pin.badge, pin.size, pin.isSelected].join();
  const [drawnAppearance, setDrawnAppearance] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return (
    <Marker
      accessible
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      title={hasTitle ? pin.label : undefined}
      coordinate={toCoordinate(pin)}
      anchor={CENTER_ANCHOR}
      // React Native reorders native children by `zIndex`, which breaks Android: see `useMountOrder`.
      zIndex={pin.isSelected && Platform.OS === 'ios' ? 1 : 0}
      tracksViewChanges={drawnAppearance !== appearance}
      stopPropagation
      onPress={() => onPress?.(pin.id)}
    >
      <PinView pin={pin} />
    </Marker>
  );
}

/** Compares `pin` by value, because a change to one pin recreates them all. */
export const PinMarker = memo(
  TrackedMarker,
  ({ pin: previousPin, ...previous }, { pin: nextPin, ...next }) =>
    shallowEqual(previousPin, nextPin) && shallowEqual(previous, next),
);
