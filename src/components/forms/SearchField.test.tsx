import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from 'react-native-paper';
import '../../i18n/i18n';
import {lightTheme} from '../../styles/theme';
import {SearchField} from './SearchField';

jest.useFakeTimers();

function renderSearchField() {
  const onSearch = jest.fn();
  render(
    <ThemeProvider theme={lightTheme}>
      <SearchField label="Search" query="" onSearch={onSearch} />
    </ThemeProvider>,
  );
  return onSearch;
}

function enterText(text: string, pauseMs: number) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  act(() => jest.advanceTimersByTime(pauseMs));
}

test('debounces keystrokes into one onSearch call with the final text', () => {
  const onSearch = renderSearchField();

  enterText('p', 200);
  enterText('pi', 200);
  enterText('pia', 1000);

  expect(onSearch.mock.calls).toEqual([['pia']]);
});

test('cancels the debounced onSearch call when the text is cleared', () => {
  const onSearch = renderSearchField();
  enterText('piano', 100);

  fireEvent.press(screen.getByLabelText('Clear search'));
  act(() => jest.advanceTimersByTime(1000));

  expect(onSearch.mock.calls).toEqual([['']]);
});
