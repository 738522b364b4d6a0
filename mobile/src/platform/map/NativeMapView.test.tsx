import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { categoryColors } from '@/shared/theme/tokens';
import { animateToRegion } from '@test/mocks/maps';

import { NativeMapView } from './NativeMapView';
import type { MapViewHandle, MapViewProps } from './types';

jest.mock('react-native-maps', () => jest.requireActual('@test/mocks/maps'));

const JEJU = { lat: 33.5, lng: 126.5 };
const BUSAN = { lat: 35.1, lng: 129 };
const pin = { ...JEJU, id: 'market', label: 'Market', text: '1', color: categoryColors.food };

const getMap = () => screen.getByTestId('map');
const getMarker = () => screen.getByRole('button', { name: 'Market' });
const getLastRegion = () => animateToRegion.mock.lastCall[0];

function createMap(props: Partial<MapViewProps>) {
  return <NativeMapView label="Test map" pins={[pin]} fittedPoints={[JEJU]} {...props} />;
}

async function renderMeasuredMap(props: Partial<MapViewProps> = {}) {
  await render(createMap(props));
  await fireEvent(screen.getByLabelText('Test map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 320 } },
  });
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  await renderMeasuredMap(props);
  await fireEvent(getMap(), 'mapReady');
}

beforeEach(() => jest.useFakeTimers());

describe('camera', () => {
  it('does not move before the map is ready', async () => {
    await renderMeasuredMap();

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('shows Korea for no points', async () => {
    await renderReadyMap({ fittedPoints: [] });

    expect(getLastRegion()).toMatchObject({
      latitude: expect.closeTo(36, 0),
      longitude: expect.closeTo(128, 0),
    });
  });

  it.each([
    ['one point', [JEJU]],
    ['identical points', [JEJU, JEJU]],
  ])('shows the surroundings of %s', async (_name, fittedPoints) => {
    await renderReadyMap({ fittedPoints });

    expect(getLastRegion()).toMatchObject({
      longitude: expect.closeTo(126.5),
      longitudeDelta: expect.closeTo(0.02),
    });
  });

  it('centres on the date line for points on both sides of it', async () => {
    await renderReadyMap({
      fittedPoints: [
        { lat: -17, lng: 178 },
        { lat: -16, lng: -179 },
      ],
    });

    expect(getLastRegion()).toMatchObject({
      longitude: expect.closeTo(179.5),
      longitudeDelta: expect.closeTo(3.7, 1),
    });
  });

  it('moves when the fitted points change', async () => {
    await renderReadyMap();
    await screen.rerender(createMap({ fittedPoints: [BUSAN] }));

    expect(getLastRegion().longitude).toBeCloseTo(BUSAN.lng);
  });

  it('stays when the same points are rendered again', async () => {
    await renderReadyMap();
    await screen.rerender(createMap({ fittedPoints: [{ ...JEJU }] }));

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('applies a fitPoints call made before the map was ready', async () => {
    const ref = createRef<MapViewHandle>();
    await renderMeasuredMap({ ref });
    await act(() => ref.current?.fitPoints([BUSAN]));
    await fireEvent(getMap(), 'mapReady');

    expect(getLastRegion().longitude).toBeCloseTo(BUSAN.lng);
  });

  it('reports its bounds after a move', async () => {
    const onBoundsChange = jest.fn();
    await renderReadyMap({ onBoundsChange });
    await fireEvent(getMap(), 'regionChangeComplete', {
      latitude: 10,
      longitude: 179,
      latitudeDelta: 2,
      longitudeDelta: 4,
    });

    expect(onBoundsChange).toHaveBeenLastCalledWith([177, 9, -179, 11]);
  });
});

it('applies its insets only once the map is ready', async () => {
  await renderMeasuredMap({ insets: { top: 100, bottom: 80 } });
  expect(getMap().props.mapPadding).toBeUndefined();
  await fireEvent(getMap(), 'mapReady');

  expect(getMap().props.mapPadding).toEqual({ top: 100, right: 0, bottom: 80, left: 0 });
});

it('draws the route through its points', async () => {
  await renderReadyMap({ route: [JEJU, BUSAN] });

  expect(screen.getByTestId('route').props.coordinates).toEqual([
    { latitude: 33.5, longitude: 126.5 },
    { latitude: 35.1, longitude: 129 },
  ]);
});

it.each([
  ['press', [[JEJU]]],
  ['marker-press', []],
])('reports only a press on the map itself, given the action %s', async (action, expectedCalls) => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });
  await fireEvent(getMap(), 'press', {
    nativeEvent: { action, coordinate: { latitude: 33.5, longitude: 126.5 } },
  });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

it('appends a new route after the mounted markers', async () => {
  await renderReadyMap();
  await screen.rerender(createMap({ route: [JEJU, BUSAN] }));

  expect(getMap().children.at(-1)).toBe(screen.getByTestId('route'));
});

describe('marker', () => {
  it('is appended after the mounted ones, whatever its pin’s index', async () => {
    await renderReadyMap();
    await screen.rerender(createMap({ pins: [{ ...pin, id: 'beach', label: 'Beach' }, pin] }));

    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Market', 'Beach']);
  });

  it('has a higher zIndex when selected only on iOS', async () => {
    await renderReadyMap({ pins: [{ ...pin, isSelected: true }] });

    expect(getMarker().props.zIndex).toBe(Platform.OS === 'ios' ? 1 : 0);
  });

  it('reports a press with its pin’s id', async () => {
    const onPinPress = jest.fn();
    await renderReadyMap({ onPinPress });
    await fireEvent.press(getMarker());

    expect(onPinPress).toHaveBeenCalledWith('market');
  });

  it('does not render again for an equal pin', async () => {
    await renderReadyMap();
    const previousProps = getMarker().props;
    await screen.rerender(createMap({ pins: [{ ...pin }] }));

    expect(getMarker().props).toBe(previousProps);
  });

  it.each([
    [true, 'Market'],
    [false, undefined],
  ])('with a screen reader %p has the title %p', async (isEnabled, expectedTitle) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
    await renderReadyMap();

    expect(getMarker().props.title).toBe(expectedTitle);
  });

  it('stops tracking its view once it is drawn', async () => {
    await renderReadyMap();
    await act(() => jest.runOnlyPendingTimers());

    expect(getMarker().props.tracksViewChanges).toBe(false);
  });

  it('tracks its view again when it is selected', async () => {
    await renderReadyMap();
    await act(() => jest.runOnlyPendingTimers());
    await screen.rerender(createMap({ pins: [{ ...pin, isSelected: true }] }));

    expect(getMarker().props.tracksViewChanges).toBe(true);
  });
});
