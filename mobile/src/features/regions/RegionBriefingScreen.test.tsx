import { screen, within } from '@testing-library/react-native';

import { goOffline, pressButton, pressCard, pressControl } from '@test/actions';
import { network, server } from '@test/environment';
import { mina, places, regions, videos } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';
import { getMap } from '@test/standIns';

const market = places.jagalchiMarket;

async function openBusanBriefing() {
  await renderApp();
  await pressButton('Busan, 2 videos');
}

function removeBusanRows<Row extends { regionId: string | null }>(rows: Row[]) {
  return rows.filter(({ regionId }) => regionId !== regions.busan.id);
}

it('counts the videos and places of the region', async () => {
  await openBusanBriefing();

  expect(screen.getByRole('heading', { name: 'Busan' })).toBeOnTheScreen();
  expect(screen.getByText('2 videos · 4 places')).toBeOnTheScreen();
});

it('lists attractions from the highest score down', async () => {
  server.catalog.spotScores = { [places.gwangalliBeach.id]: 90, [market.id]: 80 };
  await openBusanBriefing();

  const [first, second] = screen.getAllByRole('button', { name: /Seen in/ });
  expect(first).toHaveAccessibleName(`${places.gwangalliBeach.name}, Seen in 1 video`);
  expect(second).toHaveAccessibleName(`${market.name}, Seen in 2 videos`);
});

it('describes an attraction without videos by its category', async () => {
  server.catalog.videos = removeBusanRows(server.catalog.videos);
  await openBusanBriefing();

  expect(screen.getByRole('button', { name: `${market.name}, Food` })).toBeOnTheScreen();
});

it('opens a popular video', async () => {
  await openBusanBriefing();
  await pressCard(videos.busanAtNight.title);

  expect(screen.getByRole('heading', { name: videos.busanAtNight.title })).toBeOnTheScreen();
});

it('opens the spot card of an attraction', async () => {
  await openBusanBriefing();
  await pressCard(market.name);

  const spotCard = within(screen.getByLabelText(market.name));
  expect(spotCard.getByRole('button', { name: /^Open in maps/ })).toBeOnTheScreen();
});

it('adds an attraction to a plan', async () => {
  const plan = seedPlan({ title: 'Harbour weekend' });
  await openBusanBriefing();
  await pressButton(`Add to plan: ${market.name}`);
  await pressControl('checkbox', /^Harbour weekend/);
  await pressButton('Save');

  expect(server.plans.getPlan(mina, plan.id).items).toMatchObject([{ placeId: market.id }]);
});

it('tells screen readers that an attraction is in a plan', async () => {
  seedPlan({ items: [market] });
  await openBusanBriefing();

  const name = `Add to plan: ${market.name}, already in a plan`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('searches for every video of the region', async () => {
  await openBusanBriefing();
  await pressButton('See all: Popular videos');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Busan');
});

it('opens the map fitted to the region', async () => {
  await openBusanBriefing();
  await pressButton('On the map: Attractions');

  const [west, south] = regions.busan.bbox;
  expect(getMap().fittedPoints).toContainEqual({ lat: south, lng: west });
});

it('shows a skeleton while the briefing loads', async () => {
  network.stallRequests('GET /regions/');
  await openBusanBriefing();

  expect(screen.getByRole('progressbar', { name: 'Loading briefing' })).toBeOnTheScreen();
});

it('shows an empty state for a region without content', async () => {
  server.catalog.videos = removeBusanRows(server.catalog.videos);
  server.catalog.places = removeBusanRows(server.catalog.places);
  await openBusanBriefing();

  expect(screen.getByRole('heading', { name: 'Nothing here yet' })).toBeOnTheScreen();
});

it('loads the briefing on Retry after a failure', async () => {
  const endFault = network.failRequests('GET /regions/', 'unavailable', { status: 500 });
  await openBusanBriefing();
  endFault();
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Attractions' })).toBeOnTheScreen();
});

it('keeps a loaded briefing under the Offline banner', async () => {
  await openBusanBriefing();
  await goOffline();

  expect(screen.getByRole('status')).toHaveTextContent(/Offline/);
  expect(screen.getByRole('heading', { name: 'Attractions' })).toBeOnTheScreen();
});
