import { screen } from '@testing-library/react-native';

import { goOffline, pressButton, pressControl } from '@test/actions';
import { device } from '@test/environment';
import { videos } from '@test/fixtures';
import { getMap } from '@test/standIns';
import { getRows, playUntil, renderVideo, video } from '@test/videoDetail';

describe('map', () => {
  async function renderMap(target = video) {
    await renderVideo(target);
    await pressControl('tab', 'Map');
  }

  it('has one pin for each place', async () => {
    await renderMap();

    expect(getMap().pins.map(({ id }) => id)).toEqual(video.places.map(({ place }) => place.id));
  });

  it('shows the row of a pressed pin', async () => {
    await renderMap();
    await pressButton('Pin 4: Seongsan Ilchulbong');

    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveTextContent(/9:51.*Seongsan Ilchulbong/);
  });

  it('selects the pin of the place on screen', async () => {
    await renderMap();
    await playUntil(200);

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      'Pin 2: Hamdeok Beach',
    );
  });

  it('has one pin for a place that appears twice', async () => {
    await renderMap(videos.jejuFood);

    expect(getMap().pins.map(({ text }) => text)).toEqual(['1', '2', '3']);
  });

  it('steps through a place’s appearances on repeated presses of its pin', async () => {
    await renderMap(videos.jejuFood);
    await pressButton('Pin 1: Noodle Street');
    await pressButton('Pin 1: Noodle Street');

    expect(device.seeks).toEqual([126, 900]);
  });

  it('keeps the player mounted', async () => {
    await renderVideo();
    const playerIds = [...device.players.keys()];
    await pressControl('tab', 'Map');

    expect([...device.players.keys()]).toEqual(playerIds);
  });

  it('says that it needs a connection while offline', async () => {
    await renderMap();
    await goOffline();

    expect(screen.getByText('The map needs a connection.')).toBeOnTheScreen();
  });
});
