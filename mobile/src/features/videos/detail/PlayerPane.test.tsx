import { screen } from '@testing-library/react-native';

import {
  goOffline,
  goOnline,
  openVideo,
  pressButton,
  pressCard,
  runOutsideApp,
} from '@test/actions';
import { device } from '@test/environment';
import { renderApp } from '@test/renderApp';
import { seedBookmark } from '@test/seed';
import { getPlayer } from '@test/standIns';
import { getRows, playUntil, renderVideo, updateVideo, video } from '@test/videoDetail';

describe('player failures', () => {
  it.each([
    ['removed', 'Video unavailable'],
    ['embeddingDisabled', 'Only plays on YouTube'],
    ['neverReady', 'The video didn’t load'],
    ['playbackError', 'Playback stopped'],
  ] as const)('explains the failure %s', async (failure, expectedTitle) => {
    await renderVideo();
    await runOutsideApp(() => getPlayer().onFailure(failure));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedTitle);
  });

  it('shows "Video unavailable" for a video that the catalog marks as removed', async () => {
    await renderApp();
    updateVideo({ isAvailable: false });
    await pressCard(video.title);

    expect(screen.getByRole('alert')).toHaveTextContent('Video unavailable');
  });

  it('keeps the timeline usable without the player', async () => {
    await renderVideo();
    await runOutsideApp(() => getPlayer().onFailure('removed'));
    await pressButton('Add to plan: Hamdeok Beach');

    expect(screen.getByRole('heading', { name: 'Hamdeok Beach' })).toBeOnTheScreen();
  });

  it('opens YouTube at the selected place when embedding is disabled', async () => {
    await renderVideo();
    await runOutsideApp(() => getPlayer().onFailure('embeddingDisabled'));
    await pressCard('Hamdeok Beach');
    await pressButton('Watch on YouTube');

    expect(device.openedUrls).toEqual([
      `https://www.youtube.com/watch?v=${video.providerVideoId}&t=195s`,
    ]);
  });

  it('resumes from the last position on Retry', async () => {
    await renderVideo();
    await playUntil(250);
    await runOutsideApp(() => getPlayer().onFailure('playbackError'));
    await pressButton('Retry video');

    expect(device.seeks).toEqual([250]);
  });
});

describe('offline', () => {
  async function renderBookmarkedVideoOffline() {
    seedBookmark(video);
    await renderApp();
    await goOffline();
    await openVideo(video);
  }

  it('shows a bookmarked video’s timeline under a connection message', async () => {
    await renderBookmarkedVideoOffline();

    expect(screen.getByRole('alert')).toHaveTextContent('The video needs a connection');
    expect(getRows()).toHaveLength(6);
  });

  it('plays from the last pressed row on reconnection', async () => {
    await renderBookmarkedVideoOffline();
    await pressCard('Olle Market');
    await pressCard('Hamdeok Beach');
    await goOnline();

    expect(device.seeks).toEqual([195]);
  });

  it('keeps a playing video when the connection drops', async () => {
    await renderVideo();
    await playUntil(50);
    await goOffline();

    expect(screen.getByLabelText('Video player')).toBeOnTheScreen();
  });
});
