import NativeDatePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
// The modal's opening animation would otherwise outlive the test.
jest.useFakeTimers();

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DatePicker
      isVisible
      title="Data urodzenia"
      confirmLabel="Gotowe"
      cancelLabel="Anuluj"
      languageCode="pl"
      initialDate={new Date(1955, 0, 1)}
      minimumDate={new Date(1901, 0, 1)}
      maximumDate={new Date(2026, 2, 1)}
      {...handlers}
    />,
  );
  return { ...handlers, nativeProps: NativeDatePicker.mock.lastCall[0] };
}

it('shows the title', () => {
  renderPicker();

  expect(
    screen.getByRole('heading', { name: 'Data urodzenia' }),
  ).toBeOnTheScreen();
});

it('opens a localized spinner limited to the date range', () => {
  const { nativeProps } = renderPicker();

  expect(nativeProps).toMatchObject({
    display: 'spinner',
    locale: 'pl',
    value: new Date(1955, 0, 1),
    minimumDate: new Date(1901, 0, 1),
    maximumDate: new Date(2026, 2, 1),
  });
});

it('confirms the selected date', () => {
  const { nativeProps, onConfirm } = renderPicker();

  act(() => nativeProps.onChange({ type: 'set' }, new Date(1954, 2, 14)));
  fireEvent.press(screen.getByRole('button', { name: 'Gotowe' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(1954, 2, 14));
});

it('cancels with the translated button', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Anuluj' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
