import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/platform/DatePicker';
import { renderApp } from '../support/renderApp';

function getNativePickerProps() {
  if (Platform.OS === 'android') return DateTimePickerAndroid.open.mock.lastCall[0];
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

test('a date picked late in the evening keeps its local calendar day', async () => {
  const onChange = jest.fn();
  await renderApp({ element: <DatePicker label="Start" value="2027-03-01" onChange={onChange} /> });

  fireEvent.press(screen.getByRole('button', { name: 'Start: Mon, Mar 1, 2027' }));
  getNativePickerProps().onValueChange({}, new Date(2027, 2, 14, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});
