import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  goOffline,
  installFakeTimers,
  openPlan,
  pressButton,
  pressCard,
  pressControl,
  runOutsideApp,
} from '@test/actions';
import { device, network, server } from '@test/environment';
import { geocoderPlaces, mina, places } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';
import { getMap } from '@test/standIns';

const airportName = geocoderPlaces.jejuAirport.name;

beforeEach(() => installFakeTimers());

async function openSearch(plan = seedPlan()) {
  await renderApp();
  await openPlan(plan);
  await pressButton('Add a place by address');
}

async function searchAddress(text: string) {
  await fillField('Name or address', text);
  await advanceTime(1000);
}

function getSavedItems() {
  return server.plans.getPlans(mina)[0]?.items;
}

describe('address search', () => {
  it('adds a result to the plan', async () => {
    await openSearch();
    await searchAddress('airport');
    await pressCard(airportName);

    const name = `${airportName}, added by Mina`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('adds a catalog result as the catalog’s place', async () => {
    await openSearch();
    await searchAddress('Hamdeok');
    await pressCard('Hamdeok Beach');

    expect(getSavedItems()).toMatchObject([{ placeId: places.hamdeokBeach.id }]);
  });

  it('adds the place to the day that was selected', async () => {
    const plan = seedPlan({ dayCount: 2, items: [places.hamdeokBeach] });
    await renderApp();
    await openPlan(plan);
    await pressControl('radio', /^Day 2/);
    await pressButton('Add a place by address');
    await searchAddress('airport');
    await pressCard(airportName);

    expect(getSavedItems()).toMatchObject([{ day: null }, { day: 2 }]);
  });

  it('reports a duplicate', async () => {
    await openSearch(seedPlan({ items: [places.hamdeokBeach] }));
    await searchAddress('Hamdeok');
    await pressCard('Hamdeok Beach');

    expect(screen.getByRole('alert')).toHaveTextContent('Already in this plan.');
  });

  it('sends one request for a burst of typing', async () => {
    await openSearch();
    await fireEvent.changeText(screen.getByLabelText('Name or address'), 'air');
    await fireEvent.changeText(screen.getByLabelText('Name or address'), 'airport');
    await advanceTime(600);

    expect(network.getRequests('GET /geocode')).toEqual(['GET /geocode?q=airport']);
  });

  it('answers a repeated search from the cache', async () => {
    await openSearch();
    await searchAddress('airport');
    await searchAddress('station');
    await searchAddress('airport');

    expect(network.getRequests('GET /geocode?q=airport')).toHaveLength(1);
  });

  it('prefers results near the plan’s last place', async () => {
    const { lat, lng } = places.olleMarket;
    await openSearch(seedPlan({ items: [places.hamdeokBeach, places.olleMarket] }));
    await searchAddress('airport');

    expect(network.getRequests('GET /geocode')[0]).toContain(`lat=${lat}&lng=${lng}`);
  });

  it('credits the data source', async () => {
    await openSearch();
    await searchAddress('airport');

    expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();
  });

  it('shows a skeleton while it searches', async () => {
    await openSearch();
    network.stallRequests('GET /geocode');
    await searchAddress('airport');

    expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
  });

  it('shows the results on Retry after a geocoder failure', async () => {
    await openSearch();
    const endFailure = network.failRequests('GET /geocode', 'geocoder_unavailable');
    await searchAddress('airport');
    endFailure();
    await pressButton('Retry');
    await advanceTime(1000);

    expect(screen.getByText(airportName)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openSearch();
    await searchAddress('Aunt’s farm');

    expect(screen.getByRole('heading', { name: 'No places found' })).toBeOnTheScreen();
  });
});

describe('Drop a pin', () => {
  const point = { lat: 33.41, lng: 126.52 };

  async function openDropPin(searchText: string) {
    await openSearch();
    await searchAddress(searchText);
    await pressButton('Drop a pin');
  }

  function pressMap() {
    return runOutsideApp(() => getMap().onPress?.(point));
  }

  it('saves the tapped point under the searched name', async () => {
    await openDropPin('Aunt’s farm');
    await pressMap();
    await pressButton('Add to plan');

    expect(getSavedItems()).toMatchObject([{ place: { name: 'Aunt’s farm', ...point } }]);
  });

  it('returns to the plan', async () => {
    await openDropPin('Aunt’s farm');
    await pressMap();
    await pressButton('Add to plan');

    expect(screen.getByRole('button', { name: 'Aunt’s farm, added by Mina' })).toBeOnTheScreen();
  });

  it('pins the user’s location', async () => {
    device.location = point;
    await openDropPin('Aunt’s farm');
    await pressButton('Use my location');

    expect(getMap().pins).toMatchObject([point]);
  });

  it('asks for a point', async () => {
    await openDropPin('Aunt’s farm');
    await pressButton('Add to plan');

    expect(screen.getByRole('alert')).toHaveTextContent('Tap the map to drop the pin first.');
  });

  it('asks for a name', async () => {
    await openDropPin(' ');
    await pressMap();
    await pressButton('Add to plan');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this place a name.');
  });

  it('keeps the pin when saving fails', async () => {
    await openDropPin('Aunt’s farm');
    await pressMap();
    await goOffline();
    await pressButton('Add to plan');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(getMap().pins).toMatchObject([point]);
  });
});
