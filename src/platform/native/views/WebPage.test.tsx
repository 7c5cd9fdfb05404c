import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo, Linking} from 'react-native';
import {expectLoggedError} from '../../../../dev/testing/loggedErrors';
import '../../../i18n/i18n';
import {WebPage} from './WebPage';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const PAGE_URL = 'https://ledgerline.test/legal/terms';
const MAIL_URL = 'mailto:support@school.test';

function renderPage() {
  const callbacks = {onLoad: jest.fn(), onError: jest.fn()};
  render(<WebPage url={PAGE_URL} title="Terms" {...callbacks} />);
  return {webView: screen.getByLabelText('Terms'), ...callbacks};
}

function requestNavigation(url: string): boolean {
  const props = renderPage().webView.props as {
    onShouldStartLoadWithRequest: (request: {url: string}) => boolean;
  };
  return props.onShouldStartLoadWithRequest({url});
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [PAGE_URL, true],
  [`${PAGE_URL}/other`, false],
  [MAIL_URL, false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  expect(requestNavigation(url)).toBe(isAllowed);
});

test('only a mail link opens another app', () => {
  requestNavigation(`${PAGE_URL}/other`);
  requestNavigation(MAIL_URL);

  expect(jest.mocked(Linking).openURL.mock.calls).toEqual([[MAIL_URL]]);
});

test('a missing mail app is reported', async () => {
  jest.mocked(Linking).openURL.mockRejectedValueOnce(new Error('No Activity'));

  requestNavigation(MAIL_URL);

  await waitFor(() =>
    expect(
      jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls,
    ).toEqual([['This phone has no mail app set up.']]),
  );
  expectLoggedError('No Activity');
});

test('the body of an HTTP error is not reported as loaded', () => {
  const {webView, onLoad, onError} = renderPage();

  fireEvent(webView, 'httpError');
  fireEvent(webView, 'load');

  expect(onError).toHaveBeenCalled();
  expect(onLoad).not.toHaveBeenCalled();
});
