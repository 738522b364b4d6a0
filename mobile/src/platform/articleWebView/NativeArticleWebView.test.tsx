import { fireEvent, render, screen } from '@testing-library/react-native';

import { device } from '@test/environment';
import { createNavigationRequest } from '@test/mocks/webView';

import { NativeArticleWebView } from './NativeArticleWebView';

jest.mock('react-native-webview', () => jest.requireActual('@test/mocks/webView'));

const ARTICLE_URL = 'https://magazine.example/jeju';
const OTHER_URL = 'https://other.example/page';
const props = { url: ARTICLE_URL, title: 'Jeju by bus', onLoad: jest.fn(), onError: jest.fn() };

const getWebView = () => screen.getByLabelText(props.title);
const finishLoading = () => fireEvent(getWebView(), 'load', { nativeEvent: { url: ARTICLE_URL } });

/** Returns whether the web view may load `url`. */
function requestNavigation(url: string, fields = {}): boolean {
  return getWebView().props.onShouldStartLoadWithRequest({
    ...createNavigationRequest(url),
    ...fields,
  });
}

beforeEach(() => render(<NativeArticleWebView {...props} />));

it('requests the article with no headers', () => {
  expect(getWebView().props.source).toEqual({ uri: ARTICLE_URL });
});

it('reports a loaded page', async () => {
  await finishLoading();

  expect(props.onLoad).toHaveBeenCalled();
});

it.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as an error',
  async (eventName) => {
    await fireEvent(getWebView(), eventName);

    expect(props.onError).toHaveBeenCalled();
  },
);

it('follows a redirect before the page has loaded', () => {
  expect(requestNavigation(OTHER_URL)).toBe(true);
});

it('follows a link within the page', async () => {
  await finishLoading();

  expect(requestNavigation(`${ARTICLE_URL}#day-2`)).toBe(true);
});

it('loads an embedded frame', async () => {
  await finishLoading();

  expect(requestNavigation(OTHER_URL, { isTopFrame: false })).toBe(true);
});

it('opens an outside link in the browser', async () => {
  await finishLoading();

  expect(requestNavigation(OTHER_URL)).toBe(false);
  expect(device.openedUrls).toEqual([OTHER_URL]);
});

it('blocks a link to another app', () => {
  expect(requestNavigation('otherapp://open')).toBe(false);
  expect(device.openedUrls).toEqual([]);
});
