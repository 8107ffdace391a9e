import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressAndroidBack } from '../../test/device';
import { webViewHandle } from '../../test/fakes/FakeWebView';
import { buildNewsItem, createHomeApi } from '../../test/fixtures/home';
import { renderApp } from '../../test/renderApp';

const STORY_URL = 'https://www.wire.example/stories/1';
const SECOND_PAGE = { url: 'https://other.example/a', title: 'Other page', canGoBack: true };

beforeEach(() => {
  jest.clearAllMocks();
});

async function openStory(url = STORY_URL) {
  const app = await renderApp({ api: createHomeApi({ news: [buildNewsItem(1, { url })] }) });
  await app.user.press(await screen.findByRole('link', { name: /^Story 1/ }));
  return app;
}

function getWebView() {
  return screen.getByTestId('web-view');
}

test('a tapped story loads under its headline and host', async () => {
  await openStory();

  expect(getWebView()).toHaveProp('source', { uri: STORY_URL });
  expect(screen.getByRole('heading', { name: 'Story 1' })).toBeOnTheScreen();
  expect(screen.getByText('wire.example')).toBeOnTheScreen();
});

test('the progress bar follows the load and disappears at its end', async () => {
  await openStory();

  fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 0.4 } });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  fireEvent(getWebView(), 'loadEnd');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('Close returns to the news', async () => {
  const { user } = await openStory();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByTestId('web-view')).toBeNull();
  expect(screen.getByRole('link', { name: /^Story 1/ })).toBeOnTheScreen();
});

test('"Open in browser" opens the current page', async () => {
  const { user } = await openStory();
  fireEvent(getWebView(), 'navigationStateChange', SECOND_PAGE);

  await user.press(screen.getByRole('button', { name: 'Open in browser' }));

  expect(screen.getByRole('heading', { name: 'Other page' })).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(SECOND_PAGE.url);
});

test('Android back walks the page history and then closes the browser', async () => {
  await openStory();
  fireEvent(getWebView(), 'navigationStateChange', SECOND_PAGE);

  pressAndroidBack();
  expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);

  fireEvent(getWebView(), 'navigationStateChange', { url: STORY_URL, title: '', canGoBack: false });
  pressAndroidBack();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'after the %s event, "Try again" loads the page again',
  async (eventName) => {
    const { user } = await openStory();

    fireEvent(getWebView(), eventName);
    expect(screen.getByText('Couldn’t open this page')).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    expect(getWebView()).toHaveProp('source', { uri: STORY_URL });
  },
);

test('a story whose link is not http(s) is neither loaded nor handed to another app', async () => {
  await openStory('javascript:alert(1)');

  expect(screen.getByText('This link can’t be opened')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Open in browser' })).toBeNull();
});

test('a page can navigate only to http(s)', async () => {
  await openStory();
  const { onShouldStartLoadWithRequest, originWhitelist } = getWebView().props;
  const urls = ['http://a.example/', 'intent://a', 'tel:123', 'file:///a', 'about:blank'];

  const allowedUrls = urls.filter((url) => onShouldStartLoadWithRequest({ url, isTopFrame: true }));

  expect(allowedUrls).toEqual(['http://a.example/']);
  // With a narrower list, the web view would open the other URLs in their apps without asking.
  expect(originWhitelist).toEqual(['*']);
});

test('a link to a new window opens in place, if it is http(s)', async () => {
  await openStory();

  fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: SECOND_PAGE.url } });
  fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: 'market://details' } });

  expect(getWebView()).toHaveProp('source', { uri: SECOND_PAGE.url });
});
