import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { device } from '@test/environment';
import { createNavigationRequest, injectJavaScript } from '@test/mocks/webView';

import type { VideoPlayerHandle } from './types';
import { READY_TIMEOUT_MS, YouTubePlayer } from './YouTubePlayer';

jest.mock('react-native-webview', () => jest.requireActual('@test/mocks/webView'));

const props = {
  ref: createRef<VideoPlayerHandle>(),
  providerVideoId: 'aB3_dE6-gH9',
  thumbnailUrl: '',
  onTimeChange: jest.fn(),
  onFailure: jest.fn(),
};

const getWebView = () => screen.getByLabelText('Video player');
const seekTo = (seconds: number) => act(() => props.ref.current?.seekTo(seconds));
const postText = (data: string) => fireEvent(getWebView(), 'message', { nativeEvent: { data } });
const postMessage = (message: object) => postText(JSON.stringify(message));

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<YouTubePlayer {...props} />);
});

it('loads its page from the app’s own origin', () => {
  expect(getWebView().props.source.baseUrl).toBe('https://app.seenthere.mobile');
});

it('sends no seek before it is ready', async () => {
  await seekTo(42);

  expect(injectJavaScript).not.toHaveBeenCalled();
});

it('sends only the last queued seek once it is ready', async () => {
  await seekTo(42);
  await seekTo(195);
  await postMessage({ type: 'ready' });

  expect(injectJavaScript.mock.calls).toEqual([['seekTo(195);']]);
});

it('repeats a seek to the same position', async () => {
  await postMessage({ type: 'ready' });
  await seekTo(195);
  await seekTo(195);

  expect(injectJavaScript).toHaveBeenCalledTimes(2);
});

it('pauses when it is suspended', async () => {
  await postMessage({ type: 'ready' });
  await screen.rerender(<YouTubePlayer {...props} isSuspended />);

  expect(injectJavaScript.mock.calls).toEqual([['pauseVideo();']]);
});

it('pauses when the app enters the background', async () => {
  await postMessage({ type: 'ready' });
  device.appStateListeners.forEach((listener) => listener('background'));

  expect(injectJavaScript.mock.calls).toEqual([['pauseVideo();']]);
});

it('reports the playback position', async () => {
  await postMessage({ type: 'time', seconds: 61 });

  expect(props.onTimeChange).toHaveBeenCalledWith(61);
});

it.each([
  [2, 'removed'],
  [5, 'playbackError'],
  [100, 'removed'],
  [101, 'embeddingDisabled'],
  [150, 'embeddingDisabled'],
  [153, 'playbackError'],
])('reports error %d as %s', async (code, expected) => {
  await postMessage({ type: 'error', code });

  expect(props.onFailure).toHaveBeenCalledWith(expected);
});

it('fails when it is not ready within the timeout', async () => {
  await act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS));

  expect(props.onFailure).toHaveBeenCalledWith('neverReady');
});

it('cancels the timeout once it is ready', async () => {
  await postMessage({ type: 'ready' });
  await act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS));

  expect(props.onFailure).not.toHaveBeenCalled();
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('fails on %s', async (eventName) => {
  await fireEvent(getWebView(), eventName);

  expect(props.onFailure).toHaveBeenCalledWith('playbackError');
});

it.each(['not JSON', '{"type":"time","seconds":"1"}'])('ignores the message %s', async (text) => {
  await postText(text);

  expect(props.onTimeChange).not.toHaveBeenCalled();
});

it.each([
  { url: 'https://app.seenthere.mobile/', isTopFrame: true },
  { url: 'https://www.youtube.com/embed/aB3_dE6-gH9', isTopFrame: false },
])('loads $url in the web view', (request) => {
  expect(getWebView().props.onShouldStartLoadWithRequest(request)).toBe(true);
});

it('opens a link from the player outside the app', () => {
  const url = 'https://www.youtube.com/watch?v=aB3_dE6-gH9';

  expect(getWebView().props.onShouldStartLoadWithRequest(createNavigationRequest(url))).toBe(false);
  expect(device.openedUrls).toEqual([url]);
});
