import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeBox } from '@/components/form/date-time-box';
import { loadLanguage } from '@/locales/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Opens the system's picker, confirms it unchanged, and returns the resulting date. */
async function confirmInitialDate({ value, min }) {
  const onChange = jest.fn();
  render(<DateTimeBox mode="date" label="Until" value={value} min={min} onChange={onChange} />);
  fireEvent.press(await screen.findByLabelText(/^Until/));

  if (Platform.OS === 'ios') {
    fireEvent.press(await screen.findByText('Done'));
  } else {
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => picker.onChange({ type: 'set' }, picker.value));
  }
  return onChange.mock.lastCall[0];
}

beforeAll(() => loadLanguage('en'));

test('the picker opens at the current value', async () => {
  expect(await confirmInitialDate({ value: '2027-04-20', min: '2027-04-03' })).toBe('2027-04-20');
});

test('the picker opens at the minimum if the value is earlier', async () => {
  expect(await confirmInitialDate({ value: '2027-03-01', min: '2027-04-03' })).toBe('2027-04-03');
});
