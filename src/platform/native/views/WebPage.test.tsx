import {fireEvent, render, screen} from '@testing-library/react-native';
import {WebPage} from './WebPage';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const PAGE_URL = 'https://ledgerline.test/legal/terms';

function renderPage() {
  const callbacks = {onLoad: jest.fn(), onError: jest.fn()};
  render(<WebPage url={PAGE_URL} title="Terms" {...callbacks} />);
  return {webView: screen.getByLabelText('Terms'), ...callbacks};
}

test.each([
  [PAGE_URL, true],
  [`${PAGE_URL}/other`, false],
  ['mailto:support@school.test', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  const props = renderPage().webView.props as {
    onShouldStartLoadWithRequest: (request: {url: string}) => boolean;
  };

  expect(props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
});

test('the body of an HTTP error is not reported as loaded', () => {
  const {webView, onLoad, onError} = renderPage();

  fireEvent(webView, 'httpError');
  fireEvent(webView, 'load');

  expect(onError).toHaveBeenCalled();
  expect(onLoad).not.toHaveBeenCalled();
});
