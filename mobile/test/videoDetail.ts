import { screen } from '@testing-library/react-native';

import { openVideo, runOutsideApp } from './actions';
import { server } from './environment';
import { videos } from './fixtures';
import { renderApp } from './renderApp';
import { getPlayer } from './standIns';

export const video = videos.jejuEastCoast;

export async function renderVideo(target = video) {
  await renderApp();
  await openVideo(target);
}

export function updateVideo(changes: Partial<typeof video>) {
  Object.assign(server.catalog.videos[0]!, changes);
}

export const playUntil = (seconds: number) =>
  runOutsideApp(() => getPlayer().onTimeChange(seconds));

export const getRows = () => screen.getAllByRole('button', { name: /, at \d/ });
