import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, pressButton, pressControl } from '@test/actions';
import { device } from '@test/environment';
import { jun, places, videos } from '@test/fixtures';
import { applyRemoteWrite, getSavedPlan, openSeededPlan, pressPlanOption } from '@test/planDetail';

const items = [
  { place: places.dongmunMarket, day: 1, visited: true },
  { place: places.hamdeokBeach, day: 1, video: videos.jejuEastCoast, note: 'Go at low tide' },
  { place: places.seongsanPeak, day: 1 },
  { place: places.olleMarket, day: 3 },
];

async function openDayGuide(seed: Parameters<typeof openSeededPlan>[0] = {}) {
  const plan = await openSeededPlan({ members: [jun], dayCount: 3, items, ...seed });
  await pressPlanOption('Day guide');
  return plan;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('next place', () => {
  it('is the first one that is not visited', async () => {
    await openDayGuide();

    expect(getHeading('Hamdeok Beach')).toBeOnTheScreen();
  });

  it.each(['Next place · 13.6 km away', 'Go at low tide'])('shows %p', async (text) => {
    await openDayGuide();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens in a maps app for directions', async () => {
    await openDayGuide();

    await pressButton('Directions');
    await pressButton(/^Naver Map/);

    expect(device.openedUrls).toEqual([expect.stringContaining('lat=33.543200&lng=126.669700')]);
  });

  it('opens its moment in the video', async () => {
    await openDayGuide();

    await pressButton('Watch from 3:15');

    expect(device.seeks).toEqual([195]);
  });

  it('has a card for the driver with its local name and address', async () => {
    await openDayGuide();

    await pressButton('Show to driver');

    expect(getHeading('함덕해수욕장')).toBeOnTheScreen();
    expect(screen.getByText(places.hamdeokBeach.address)).toBeOnTheScreen();
  });
});

describe('visited marks', () => {
  it('advance to the following place', async () => {
    await openDayGuide();

    await pressButton('Mark Hamdeok Beach as visited');

    expect(getHeading('Seongsan Ilchulbong')).toBeOnTheScreen();
  });

  it('can be taken back', async () => {
    await openDayGuide();

    await pressControl('checkbox', 'Visited Dongmun Market');

    expect(getHeading('Dongmun Market')).toBeOnTheScreen();
  });

  it('follow another member’s', async () => {
    const { id: planId } = await openDayGuide();
    const placeId = places.hamdeokBeach.id;

    await applyRemoteWrite(jun, {
      type: 'updateItem',
      planId,
      placeId,
      changes: { visited: true },
    });

    expect(getHeading('Seongsan Ilchulbong')).toBeOnTheScreen();
  });

  it('made offline reach the server after reconnecting', async () => {
    const plan = await openDayGuide();
    await goOffline();
    await pressButton('Mark Hamdeok Beach as visited');

    await goOnline();

    expect(getSavedPlan(plan).items.map((item) => item.visited)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('day', () => {
  it('starts as the first one with a place left to visit', async () => {
    await openDayGuide({ items: items.map((item) => ({ ...item, visited: item.day === 1 })) });

    expect(screen.getByText('Day guide · Day 3 of 3')).toBeOnTheScreen();
  });

  it('leads to the next one with places once all are visited', async () => {
    await openDayGuide();
    await pressButton('Mark Hamdeok Beach as visited');
    await pressButton('Mark Seongsan Ilchulbong as visited');

    await pressButton('Go to day 3');

    expect(getHeading('Olle Market')).toBeOnTheScreen();
  });

  it('can be changed to one without places', async () => {
    await openDayGuide();

    await pressButton('Choose a day');
    await pressControl('radio', /^Day 2/);

    expect(getHeading('A free day')).toBeOnTheScreen();
  });

  it('covers the whole list of a plan without days', async () => {
    await openDayGuide({ dayCount: 0, items: [places.dongmunMarket, places.hamdeokBeach] });

    expect(getHeading('Dongmun Market')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Hamdeok Beach, 13.6 km further' }),
    ).toBeOnTheScreen();
  });
});

it('moves to day 1 when another member splits the list into days', async () => {
  const plan = await openSeededPlan({ members: [jun], items: [places.hamdeokBeach] });
  await pressPlanOption('Day guide');

  const items = [{ placeId: places.hamdeokBeach.id, day: 1 }];
  await applyRemoteWrite(jun, { type: 'assignDays', planId: plan.id, items, dayCount: 1 });

  expect(screen.getByText('Day guide · Day 1 of 1')).toBeOnTheScreen();
});
