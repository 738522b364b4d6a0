import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/actions';
import { network, server } from '@test/environment';
import { mina, places, videos } from '@test/fixtures';
import { seedPlan } from '@test/seed';
import { getPlayer } from '@test/standIns';
import { renderVideo, video } from '@test/videoDetail';

const VIDEO_REQUEST = `GET /videos/${video.id}`;

describe('adding to a plan', () => {
  async function saveToPlan(buttonName: string) {
    const plan = seedPlan();
    await renderVideo(videos.jejuFood);
    await pressButton(buttonName);
    await pressControl('checkbox', new RegExp(plan.title));
    await pressButton('Save');
    return server.plans.getPlan(mina, plan.id).items;
  }

  it('links the item to its moment in the video', async () => {
    expect(await saveToPlan('Add to plan: Dongmun Market')).toMatchObject([
      { placeId: places.dongmunMarket.id, sourceVideoId: videos.jejuFood.id, sourceStartSec: 649 },
    ]);
  });

  it('adds every place once with Add all', async () => {
    const items = await saveToPlan('Add all');

    expect(items.map(({ sourceStartSec }) => sourceStartSec)).toEqual([126, 437, 649]);
  });

  it('marks a place that is already in a plan', async () => {
    seedPlan({ items: [places.dongmunMarket] });
    await renderVideo();

    expect(screen.getByRole('button', { name: /already in a plan/ })).toHaveAccessibleName(
      /Dongmun Market/,
    );
  });

  it('suspends playback while the new plan form covers the video', async () => {
    await renderVideo();
    await pressButton('Add all');
    await pressButton(/^New plan/);

    expect(getPlayer().isSuspended).toBe(true);
  });
});

describe('loading', () => {
  it('shows a skeleton until the video arrives', async () => {
    network.stallRequests(VIDEO_REQUEST);
    await renderVideo();

    expect(screen.getByRole('progressbar', { name: 'Loading video' })).toBeOnTheScreen();
  });

  it('loads the video on Retry after a server error', async () => {
    const endFault = network.failRequests(VIDEO_REQUEST, 'unavailable', { status: 500 });
    await renderVideo();
    endFault();
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: video.title })).toBeOnTheScreen();
  });

  it('shows "Video unavailable" for a video that left the catalog', async () => {
    network.failRequests(VIDEO_REQUEST, 'not_found');
    await renderVideo();

    expect(screen.getByRole('heading', { name: 'Video unavailable' })).toBeOnTheScreen();
  });
});
