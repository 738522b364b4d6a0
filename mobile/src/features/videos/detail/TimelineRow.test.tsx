import { screen } from '@testing-library/react-native';

import { pressButton, pressCard } from '@test/actions';
import { device } from '@test/environment';
import { getRows, playUntil, renderVideo, updateVideo, video } from '@test/videoDetail';

const queryOnScreenRow = () => screen.queryByRole('button', { name: /on screen$/ });

/** Returns the indexes of the rows that `action` renders again, which gives them new props. */
async function getRenderedRowIndexes(action: () => Promise<void>) {
  const previousProps = getRows().map((row) => row.props);
  await action();
  return getRows().flatMap((row, index) => (row.props === previousProps[index] ? [] : index));
}

describe('timeline', () => {
  it('shows the title and the creator', async () => {
    await renderVideo();

    expect(screen.getByRole('heading', { name: video.title })).toBeOnTheScreen();
    expect(screen.getByText('Coastline Notes · 6 places')).toBeOnTheScreen();
  });

  it('shows a row’s timestamp, name, category and local name', async () => {
    await renderVideo();

    expect(getRows()[1]).toHaveTextContent(/3:15.*Hamdeok Beach.*Nature · 함덕해수욕장/);
  });

  it('seeks the player to a pressed row', async () => {
    await renderVideo();
    await pressCard('Hamdeok Beach');

    expect(device.seeks).toEqual([195]);
  });

  it('marks no row before the first place', async () => {
    await renderVideo();
    await playUntil(10);

    expect(queryOnScreenRow()).toBeNull();
  });

  it('marks the place on screen as the video plays', async () => {
    await renderVideo();
    await playUntil(400);

    expect(queryOnScreenRow()).toHaveTextContent(/Woljeong-ri café street.*On screen/);
  });

  it('shows the note of the place on screen', async () => {
    await renderVideo();
    await playUntil(200);

    expect(screen.getByText('The water is clearest at low tide.')).toBeOnTheScreen();
  });

  it('keeps the pressed row marked when the seek lands on an earlier keyframe', async () => {
    await renderVideo();
    await pressCard('Hamdeok Beach');
    await playUntil(192);

    expect(queryOnScreenRow()).toHaveTextContent(/Hamdeok Beach/);
  });

  it('renders no row for a second of playback within one place', async () => {
    await renderVideo();
    await playUntil(100);

    expect(await getRenderedRowIndexes(() => playUntil(101))).toEqual([]);
  });

  it('renders only two rows for the second in which the place changes', async () => {
    await renderVideo();
    await playUntil(194);

    expect(await getRenderedRowIndexes(() => playUntil(195))).toEqual([0, 1]);
  });

  it('leads to the region when the video has no places', async () => {
    updateVideo({ places: [], placeCount: 0 });
    await renderVideo();
    await pressButton('Explore Jeju');

    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
  });
});
