import { render } from '@testing-library/react-native';
import NativePicker from 'react-native-date-picker';
import { SUPPORTED_DATE_RANGE } from '../../domain/dates';
import { NativeDateWheel } from './NativeDateWheel';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

function renderWheel(onChange = jest.fn()) {
  render(
    <NativeDateWheel
      date="2027-01-12"
      range={SUPPORTED_DATE_RANGE}
      label="Datum"
      localeTag="de-AT"
      colorScheme="dark"
      onChange={onChange}
    />,
  );
  return jest.mocked(NativePicker).mock.lastCall[0];
}

test('shows local noon of the date, in the app’s locale and theme', () => {
  expect(renderWheel()).toMatchObject({
    mode: 'date',
    date: new Date(2027, 0, 12, 12),
    locale: 'de-AT',
    theme: 'dark',
  });
});

test('reports the local date of the picked instant', () => {
  const onChange = jest.fn();
  renderWheel(onChange).onDateChange(new Date(2027, 1, 3, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});
