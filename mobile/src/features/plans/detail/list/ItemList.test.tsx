import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goOffline, goOnline, pressControl } from '@test/actions';
import { network } from '@test/environment';
import { places } from '@test/fixtures';
import { getRowNames, getSavedPlan, openSeededPlan } from '@test/planDetail';
import { waitForIdle } from '@test/renderApp';
import { seedPlaces } from '@test/seed';

const items = [places.dongmunMarket, places.hamdeokBeach, places.olleMarket];

async function performRowAction(name: string, actionName: string) {
  const row = screen.getByRole('button', { name: `${name}, added by Mina` });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitForIdle();
}

/** Returns the props of the rows' controls by label. A control that renders again gets new ones. */
function getControlProps() {
  const controls = screen.getAllByLabelText(/^(Visited|Open) Place|, added by /);
  return new Map(controls.map(({ props }) => [props.accessibilityLabel as string, props]));
}

it.each([
  ['moveUp', ['Hamdeok Beach', 'Dongmun Market', 'Olle Market']],
  ['moveDown', ['Dongmun Market', 'Olle Market', 'Hamdeok Beach']],
])('reorders through the screen reader action %p', async (actionName, expectedNames) => {
  await openSeededPlan({ items });

  await performRowAction('Hamdeok Beach', actionName);

  expect(getRowNames()).toEqual(expectedNames);
});

it('disables pull to refresh during a drag', async () => {
  await openSeededPlan({ items: [places.hamdeokBeach] });

  // The event bubbles from the heading to the list.
  await fireEvent(screen.getByRole('heading', { name: 'Places' }), 'dragStart');

  await waitFor(() => {
    const lists = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
    expect(lists.map(({ props }) => props.refreshControl.props.enabled)).toContain(false);
  });
});

it('sends nothing when the first row is moved up', async () => {
  await openSeededPlan({ items });

  await performRowAction('Dongmun Market', 'moveUp');

  expect(network.getRequests('PUT')).toEqual([]);
});

it('marks only the row whose change is waiting to sync', async () => {
  await openSeededPlan({ items });
  await goOffline();

  await pressControl('checkbox', 'Visited Hamdeok Beach');

  expect(screen.getByRole('button', { name: /waiting to sync/ })).toHaveAccessibleName(
    /^Hamdeok Beach/,
  );
});

it('clears the pending mark once the change is sent', async () => {
  await openSeededPlan({ items });
  await goOffline();
  await pressControl('checkbox', 'Visited Hamdeok Beach');

  await goOnline();

  expect(screen.queryByRole('button', { name: /waiting to sync/ })).toBeNull();
});

it('renders only the ticked row again, in a plan of 200 places', async () => {
  const plan = await openSeededPlan({
    dayCount: 1,
    items: seedPlaces(200).map((place) => ({ place, day: 1 })),
  });
  const propsBefore = getControlProps();

  await pressControl('checkbox', 'Visited Place 3');

  const renderedNames = [...getControlProps()]
    .filter(([label, props]) => propsBefore.get(label) !== props)
    .map(([label]) => label.match(/Place \d+/)?.[0]);
  expect(getSavedPlan(plan).items[2]?.visited).toBe(true);
  expect(propsBefore.has('Visited Place 9')).toBe(true);
  expect(new Set(renderedNames)).toEqual(new Set(['Place 3']));
});
