import { screen } from '@testing-library/react-native';

import { UNDO_HOLD_MS } from '@/shared/sync/useWriteQueue';
import {
  advanceTime,
  fillField,
  goOffline,
  goOnline,
  installFakeTimers,
  pressButton,
  pressControl,
} from '@test/actions';
import { jun, places } from '@test/fixtures';
import {
  applyRemoteWrite,
  getRowNames,
  getSavedNames,
  getSavedPlan,
  openItem,
  openSeededPlan,
} from '@test/planDetail';

const { dongmunMarket, hamdeokBeach } = places;
const placeId = hamdeokBeach.id;

async function openHamdeokBeach() {
  const plan = await openSeededPlan({ members: [jun], items: [hamdeokBeach, dongmunMarket] });
  await openItem(hamdeokBeach);
  return plan;
}

describe('removal', () => {
  it('reaches the server once Undo has expired', async () => {
    installFakeTimers();
    const plan = await openHamdeokBeach();

    await pressButton('Remove from plan');
    await advanceTime(UNDO_HOLD_MS);

    expect(getSavedNames(plan)).toEqual(['Dongmun Market']);
  });

  it('is reverted by Undo', async () => {
    await openHamdeokBeach();
    await pressButton('Remove from plan');
    expect(getRowNames()).toEqual(['Dongmun Market']);

    await pressButton('Undo');

    expect(getRowNames()).toEqual(['Hamdeok Beach', 'Dongmun Market']);
  });

  it('by another member closes the sheet', async () => {
    const { id: planId } = await openHamdeokBeach();

    await applyRemoteWrite(jun, { type: 'removeItem', planId, placeId });

    expect(screen.queryByRole('heading', { name: 'Hamdeok Beach' })).toBeNull();
  });
});

describe('note', () => {
  it('counts the typed characters', async () => {
    await openHamdeokBeach();
    await pressButton('Add a note');
    await fillField('Note', '썰물');

    expect(screen.getByText('2/500')).toBeOnTheScreen();
  });

  it.each(['Save note', 'Close'])('shows on the row after %p', async (buttonName) => {
    await openHamdeokBeach();
    await pressButton('Add a note');
    await fillField('Note', 'Go at low tide');

    await pressButton(buttonName);
    await pressButton('Close');

    expect(screen.getByText('Go at low tide')).toBeOnTheScreen();
  });

  it('keeps another member’s text when the editor closes untouched', async () => {
    const plan = await openHamdeokBeach();
    await pressButton('Add a note');
    const changes = { note: 'Bring towels' };
    await applyRemoteWrite(jun, { type: 'updateItem', planId: plan.id, placeId, changes });

    await pressButton('Close');

    expect(getSavedPlan(plan).items[0]).toMatchObject(changes);
  });

  it('written offline merges with another member’s visited mark', async () => {
    const plan = await openHamdeokBeach();
    await goOffline();
    await pressButton('Add a note');
    await fillField('Note', 'Go at low tide');
    await pressButton('Save note');
    const changes = { visited: true };
    await applyRemoteWrite(jun, { type: 'updateItem', planId: plan.id, placeId, changes });

    await goOnline();

    expect(getSavedPlan(plan).items[0]).toMatchObject({ note: 'Go at low tide', visited: true });
  });
});

describe('position', () => {
  it('moves one step down', async () => {
    const plan = await openHamdeokBeach();

    await pressButton('Move down');

    expect(getSavedNames(plan)).toEqual(['Dongmun Market', 'Hamdeok Beach']);
  });

  it('moves to the end of a chosen day', async () => {
    const plan = await openSeededPlan({
      dayCount: 2,
      items: [hamdeokBeach, { place: dongmunMarket, day: 2 }],
    });
    await openItem(hamdeokBeach);

    await pressButton(/^Choose a day/);
    await pressControl('radio', /^Day 2/);

    expect(getSavedNames(plan, 2)).toEqual(['Dongmun Market', 'Hamdeok Beach']);
  });

  it('moves to a new day of a plan without dates', async () => {
    const plan = await openHamdeokBeach();

    await pressButton(/^Choose a day/);
    await pressButton('Move to a new day');

    expect(getSavedNames(plan, 1)).toEqual(['Hamdeok Beach']);
  });
});
