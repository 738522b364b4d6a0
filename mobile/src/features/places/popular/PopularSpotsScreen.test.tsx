import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { fitCamera, getVisibleBounds } from '@/shared/geo/camera';
import type { LatLng } from '@/shared/geo/coordinates';
import { getDistanceKm } from '@/shared/geo/distance';
import { getBounds, getBoundsCenter, getBoundsCorners } from '@/shared/geo/viewport';
import { pressButton, pressCard, pressControl, runOutsideApp } from '@test/actions';
import { device, network, server } from '@test/environment';
import { mina, places, regions, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlaces, seedPlan } from '@test/seed';
import { getMap } from '@test/standIns';

const SPOTS_REQUEST = 'GET /popular-spots';
const MAP_SIZE = { width: 390, height: 600 };
const LISBON = { lat: 38.72, lng: -9.14 };

/** Reports the viewport that a map shows after fitting `points`. */
function moveMap(points: LatLng[]) {
  const viewport = getVisibleBounds(fitCamera(getBounds(points)!, MAP_SIZE), MAP_SIZE);
  return runOutsideApp(() => getMap().onBoundsChange?.(viewport));
}

async function renderSpots() {
  await renderApp();
  await pressButton(/^Popular spots/);
  await moveMap(getMap().fittedPoints);
}

async function renderSpotCard() {
  await renderSpots();
  await pressCard('Seongsan Ilchulbong');
}

const getPin = ({ id }: { id: string }) => getMap().pins.find((pin) => pin.id === id);
const getCenter = (points: LatLng[] = []) => getBoundsCenter(getBounds(points)!);

describe('pins', () => {
  it('are larger for a higher score', async () => {
    await renderSpots();

    expect(getPin(places.seongsanPeak)?.size).toBeGreaterThan(getPin(places.olleMarket)!.size!);
  });

  it('follow the category filter', async () => {
    await renderSpots();
    await pressControl('radio', 'Shop');

    expect(getMap().pins.map(({ label }) => label)).toEqual(['Olle Market, Shop']);
  });

  it('load for the viewport', async () => {
    await renderSpots();
    await moveMap([places.haeundaeBeach]);

    expect(getMap().pins.map(({ label }) => label)).toEqual(['Haeundae Beach, Nature']);
  });

  it('need no new request after a small pan', async () => {
    await renderSpots();
    await moveMap(getMap().fittedPoints.map(({ lat, lng }) => ({ lat, lng: lng + 0.01 })));

    expect(network.getRequests(SPOTS_REQUEST)).toHaveLength(1);
  });

  it('merge into the pin with the highest score where they would overlap', async () => {
    await renderSpots();
    await pressControl('radio', 'Food');

    expect(getMap().pins).toMatchObject([{ id: places.dongmunMarket.id, badge: '+1' }]);
  });

  it('separate after zooming to a cluster', async () => {
    await renderSpots();
    await pressControl('radio', 'Food');
    await pressButton('Dongmun Market, Food, and 1 nearby');
    await pressButton('Zoom to 1 nearby');
    await moveMap(device.cameraFits[0]!);

    expect(screen.getAllByRole('button', { name: /, Food$/ })).toHaveLength(2);
  });

  it('stay under 100 with 5,000 spots in the viewport', async () => {
    const seededPlaces = seedPlaces(5000);
    seededPlaces.forEach(({ id }, index) => (server.catalog.spotScores[id] = index % 97));
    await renderSpots();
    await moveMap(seededPlaces);

    expect(getMap().pins.length).toBeLessThan(100);
    expect(screen.getByText('Zoom in for more spots')).toBeOnTheScreen();
  });
});

describe('spot card', () => {
  it('shows the spot’s rank and address', async () => {
    await renderSpotCard();

    expect(screen.getByText('No. 1 in Jeju · Sight')).toBeOnTheScreen();
    expect(screen.getByText(/Seongsan-eup, Seogwipo, Jeju/)).toBeOnTheScreen();
  });

  it('opens a related video at the moment the place appears', async () => {
    await renderSpotCard();
    await pressCard(videos.jejuEastCoast.title);

    expect(device.seeks).toEqual([591]);
  });

  it('expands to the other related videos', async () => {
    await renderSpotCard();
    await pressButton('1 more video');

    expect(screen.getByText(videos.jejuTrails.title)).toBeOnTheScreen();
  });

  it('opens the spot in maps', async () => {
    await renderSpotCard();
    await pressButton('Open in maps');
    await pressButton('Google Maps');

    expect(device.openedUrls).toEqual([expect.stringContaining('33.458100,126.942500')]);
  });

  it('adds the spot to a plan with its top video', async () => {
    const plan = seedPlan();
    await renderSpotCard();
    await pressButton('Add to plan');
    await pressControl('checkbox', new RegExp(plan.title));
    await pressButton('Save');

    expect(server.plans.getPlan(mina, plan.id).items).toMatchObject([
      { placeId: places.seongsanPeak.id, sourceVideoId: videos.jejuEastCoast.id },
    ]);
  });

  it('closes on a press on the map', async () => {
    await renderSpotCard();
    await runOutsideApp(() => getMap().onPress?.(regions.jeju));

    expect(screen.queryByRole('heading', { name: 'Seongsan Ilchulbong' })).toBeNull();
  });

  it('loads its videos on Retry after a server error', async () => {
    const endFault = network.failRequests('GET /places/', 'unavailable', { status: 500 });
    await renderSpotCard();
    endFault();
    await pressButton('Retry');

    expect(screen.getByText('Watch from 9:51')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('is not requested on opening the map', async () => {
    await renderSpots();

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('centres the map when it is already granted', async () => {
    device.location = places.jagalchiMarket;
    await renderSpots();

    expect(getDistanceKm(getCenter(getMap().fittedPoints), device.location)).toBeCloseTo(0);
  });

  it('centres the map once it is granted from the locate button', async () => {
    await renderSpots();
    device.location = places.jagalchiMarket;
    await pressButton('Show my location');

    expect(getDistanceKm(getCenter(device.cameraFits[0]), device.location)).toBeCloseTo(0);
  });

  it('leaves the map on the most popular region when it is denied', async () => {
    await renderSpots();

    expect(getMap().fittedPoints).toEqual(getBoundsCorners(regions.jeju.bbox));
  });

  it('offers Settings when the prompt is denied', async () => {
    await renderSpots();
    await pressButton('Show my location');

    expect(screen.getByText('Location is off for SeenThere.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('reports a missing fix', async () => {
    await renderSpots();
    device.location = LISBON;
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('No provider.'));
    await pressButton('Show my location');

    expect(screen.getByText('Couldn’t find your location.')).toBeOnTheScreen();
  });

  it('says when no spot is near', async () => {
    device.location = LISBON;
    await renderSpots();

    expect(screen.getByText('No popular spots near you')).toBeOnTheScreen();
  });

  it('leads to the most popular region when it is far from any spot', async () => {
    device.location = LISBON;
    await renderSpots();
    await pressButton('Explore Jeju');

    expect(device.cameraFits).toEqual([getBoundsCorners(regions.jeju.bbox)]);
  });
});

describe('states', () => {
  it('shows progress until the spots arrive', async () => {
    network.stallRequests(SPOTS_REQUEST);
    await renderSpots();

    expect(screen.getByText('Loading spots…')).toBeOnTheScreen();
  });

  it('loads the spots on Retry after a server error', async () => {
    const endFault = network.failRequests(SPOTS_REQUEST, 'unavailable', { status: 500 });
    await renderSpots();
    endFault();
    await pressButton('Retry');

    expect(getPin(places.seongsanPeak)).toBeDefined();
  });

  it('offers all categories when the selected one has no spots', async () => {
    await renderSpots();
    await pressControl('radio', 'Stay');
    await pressButton('Show all categories');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});
