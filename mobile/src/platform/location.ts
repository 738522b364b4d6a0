import * as Location from 'expo-location';

import type { LatLng } from '@/shared/geo/coordinates';

const MAX_CACHED_POSITION_AGE_MS = 60_000;

async function getPosition(): Promise<LatLng> {
  // A new fix can take several seconds.
  const cachedPosition = await Location.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_POSITION_AGE_MS,
  });
  const { coords } =
    cachedPosition ??
    (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Returns `null` without the permission, and never prompts. It rejects if there is no fix. */
export async function getLocationIfGranted(): Promise<LatLng | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? getPosition() : null;
}

/** Prompts for the permission if necessary, and returns `null` if it is denied. */
export async function promptForLocation(): Promise<LatLng | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted ? getPosition() : null;
}
