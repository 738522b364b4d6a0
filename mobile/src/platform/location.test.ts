import * as Location from 'expo-location';

import { device } from '@test/environment';

import { getLocationIfGranted, promptForLocation } from './location';

const SEOUL = { lat: 37.57, lng: 126.98 };

describe.each([getLocationIfGranted, promptForLocation])('%p', (getLocation) => {
  it('returns the position with the permission', async () => {
    device.location = SEOUL;

    expect(await getLocation()).toEqual(SEOUL);
  });

  it('returns null without the permission', async () => {
    expect(await getLocation()).toBeNull();
  });
});

it('prefers a recent position to waiting for a new fix', async () => {
  device.location = SEOUL;
  const recentPosition = { coords: { latitude: 37.5, longitude: 127 } } as Location.LocationObject;
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(recentPosition);

  expect(await promptForLocation()).toEqual({ lat: 37.5, lng: 127 });
});
