import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const onSelect = jest.fn();
const onClose = jest.fn();

function createPicker() {
  return (
    <NavigationContainer>
      <BottomSheetModalProvider>
        <NativeDatePicker
          title="Start date"
          initialDate="2027-03-05"
          onSelect={(date) => onSelect(date)}
          onClose={onClose}
        />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function getPickerProps() {
  return isAndroid ? openDialog.mock.lastCall![0] : screen.getByTestId('date-picker').props;
}

async function confirmDate(date: Date) {
  await act(() => getPickerProps().onValueChange({}, date));
  if (!isAndroid) await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

async function cancelPicker() {
  if (isAndroid) await act(() => getPickerProps().onDismiss());
  else await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
}

beforeEach(() => render(createPicker()));

it('opens at local midnight of the initial date', () => {
  expect(getPickerProps().value).toEqual(new Date(2027, 2, 5));
});

it.each([0, 23])('returns the local date of an instant at hour %d', async (hour) => {
  await confirmDate(new Date(2027, 3, 9, hour, 30));

  expect(onSelect.mock.calls).toEqual([['2027-04-09']]);
});

it('closes without a date when it is cancelled', async () => {
  await cancelPicker();

  expect(onClose).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});

it('opens no further dialog when its parent renders', async () => {
  openDialog.mockClear();
  await screen.rerender(createPicker());

  expect(openDialog).not.toHaveBeenCalled();
});
