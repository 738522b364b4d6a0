import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getVisibleBounds } from '@/shared/geo/camera';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { toBounds, toCoordinate, toLatLng, toMapRegion } from './conversions';
import { MeasuredFrame } from './MeasuredFrame';
import { PinMarker } from './PinMarker';
import type { MapViewProps } from './types';
import { getViewportSize, useCameraFit, type MeasuredMapProps } from './useCameraFit';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { useMountOrder } from './useMountOrder';

const CAMERA_ANIMATION_MS = 350;
const ROUTE_DASH_PATTERN = [1, 7];

function MeasuredMap(props: MeasuredMapProps): ReactNode {
  const { pins, route = [], insets, userLocation, isInteractive = true } = props;
  const { onPinPress, onPress, onBoundsChange } = props;
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // The library's `fitToCoordinates` over-zooms on one point and ignores the date line on iOS.
  const camera = useCameraFit(props);
  const fittedBounds = getVisibleBounds(camera, getViewportSize(props));
  const moveCamera = useEffectEvent(() => {
    const durationMs = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
    mapRef.current?.animateToRegion(toMapRegion(fittedBounds), durationMs);
    // The map reports nothing if it is already there.
    onBoundsChange?.(fittedBounds);
  });
  useEffect(() => {
    if (isReady) moveCamera();
  }, [camera, isReady]);

  const markers = pins.map((pin) => (
    <PinMarker key={pin.id} pin={pin} hasTitle={isScreenReaderEnabled} onPress={onPinPress} />
  ));
  const routeLine = (
    <Polyline
      key="route"
      coordinates={route.map(toCoordinate)}
      strokeColor={colors.foreground}
      strokeWidth={2.5}
      lineCap="round"
      lineDashPattern={ROUTE_DASH_PATTERN}
    />
  );
  const overlays = useMountOrder(route.length > 1 ? [routeLine, ...markers] : markers);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toMapRegion(fittedBounds)}
      // Android throws if the padding changes between layout and `onMapReady`.
      mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...insets } : undefined}
      userInterfaceStyle={scheme}
      showsUserLocation={Boolean(userLocation)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // Android also reports a press on a marker as a press on the map.
        if (action !== 'marker-press') onPress?.(toLatLng(coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(toLatLng(nativeEvent.coordinate))}
    >
      {overlays}
    </MapView>
  );
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView(props: MapViewProps): ReactNode {
  // The key remounts the map, because Android reads `userInterfaceStyle` only on creation.
  const { scheme } = useTheme();
  return (
    <MeasuredFrame label={props.label}>
      {(size) => <MeasuredMap key={scheme} {...props} size={size} />}
    </MeasuredFrame>
  );
}
