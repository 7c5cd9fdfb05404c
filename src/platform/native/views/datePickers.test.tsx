import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {TouchGuardDurationContext} from '../../../components/common/TouchGuard';
import {SheetHost} from '../../../components/sheets/SheetHost';
import '../../../i18n/i18n';
import {lightTheme} from '../../../styles/theme';
import {AndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};
const END_OF_OCTOBER_FIRST = new Date(2026, 9, 1, 23, 59);

function createProps() {
  return {
    title: 'Date',
    date: '2026-09-15',
    minimumDate: '2000-01-01',
    maximumDate: '2026-12-31',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describe('Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => openDialog.mockClear());

  test('a selection is reported as the local calendar date', () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(EVENT, END_OF_OCTOBER_FIRST);

    expect(props.onSelect).toHaveBeenCalledWith('2026-10-01');
  });

  test('cancelling the dialog dismisses the picker', () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('new callbacks do not reopen the dialog', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.rerender(<AndroidDatePicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('iOS', () => {
  test('a date is reported only after its confirmation', async () => {
    const props = createProps();
    render(
      <PaperProvider theme={lightTheme}>
        <TouchGuardDurationContext value={0}>
          <SheetHost>
            <IosDatePicker {...props} />
          </SheetHost>
        </TouchGuardDurationContext>
      </PaperProvider>,
      {wrapper: GestureHandlerRootView},
    );
    const confirmButton = await screen.findByRole('button', {
      name: 'Use this date',
    });

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      EVENT,
      END_OF_OCTOBER_FIRST,
    );
    fireEvent.press(confirmButton);

    expect(props.onSelect.mock.calls).toEqual([['2026-10-01']]);
  });
});
