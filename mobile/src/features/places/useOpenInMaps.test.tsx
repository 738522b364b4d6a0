import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { Place } from '@/shared/api/types';
import { openVideo, pressButton } from '@test/actions';
import { device, server } from '@test/environment';
import { places, videos } from '@test/fixtures';
import { renderApp, restartApp } from '@test/renderApp';

const pressOpenInMaps = () => pressButton('Open in maps: Dongmun Market');

async function renderChooser(placeChanges: Partial<Place> = {}) {
  Object.assign(server.catalog.videos[0]!.places[0]!.place, placeChanges);
  await renderApp();
  await openVideo(videos.jejuEastCoast);
  await pressOpenInMaps();
}

function failNextLink() {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app handles this URL.'));
}

it('offers Naver and Kakao for a place in Korea', async () => {
  await renderChooser();

  const names = screen
    .getAllByRole('button', { name: /Maps?$/ })
    .map(({ props }) => props.accessibilityLabel);
  const globalNames = Platform.OS === 'ios' ? ['Apple Maps', 'Google Maps'] : ['Google Maps'];
  expect(names).toEqual([...globalNames, 'Naver Map', 'KakaoMap']);
});

it('opens the chosen app at the place', async () => {
  await renderChooser();
  await pressButton('Naver Map');

  expect(device.openedUrls).toEqual([
    expect.stringContaining('nmap://place?lat=33.512000&lng=126.528300'),
  ]);
});

it('remembers the chosen app after a restart', async () => {
  await renderChooser();
  await pressButton('KakaoMap');
  await restartApp();
  await openVideo(videos.jejuEastCoast);
  await pressOpenInMaps();

  expect(device.openedUrls[1]).toContain('map.kakao.com');
});

it('does not use a Korean app for a place abroad', async () => {
  Object.assign(server.catalog.videos[0]!.places[1]!.place, { lat: 35.68, lng: 139.76 });
  await renderChooser();
  await pressButton('Naver Map');
  await pressButton('Open in maps: Hamdeok Beach');

  expect(device.openedUrls.filter((url) => url.startsWith('nmap:'))).toHaveLength(1);
});

it('copies the address when the app does not open', async () => {
  await renderChooser();
  failNextLink();
  await pressButton('Naver Map');

  expect(device.copiedTexts).toEqual([places.dongmunMarket.address]);
  expect(screen.getByText('Address copied')).toBeOnTheScreen();
});

it('copies the coordinates of a place without an address', async () => {
  await renderChooser({ address: '' });
  failNextLink();
  await pressButton('Naver Map');

  expect(device.copiedTexts).toEqual(['33.512, 126.5283']);
});

it('asks again after the remembered app fails', async () => {
  await renderChooser();
  await pressButton('Naver Map');
  failNextLink();
  await pressOpenInMaps();
  await pressOpenInMaps();

  expect(screen.getByRole('heading', { name: 'Open in maps' })).toBeOnTheScreen();
});
