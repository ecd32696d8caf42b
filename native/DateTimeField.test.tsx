import {Platform} from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createI18n} from '../app/i18n/createI18n';
import {lightTheme} from '../app/styles/themes';
import {NativeDateInput} from './NativeDateInput';
import {NativeTimeInput} from './NativeTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

const DATE_FIELD = {Input: NativeDateInput, value: '2027-06-01'};
const PICKER_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};

function renderField({
  Input = NativeTimeInput,
  value = '13:30',
  hasError = false,
} = {}) {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <Input
          value={value}
          onChange={onChange}
          accessibilityLabel="Opens"
          hasError={hasError}
        />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return {onChange, field: screen.getByRole('button', {name: 'Opens'})};
}

it('shows and announces the time in 12-hour format', () => {
  const {field} = renderField();

  expect(field).toHaveTextContent(/1:30\sPM/);
  expect(field).toHaveAccessibilityValue({text: /1:30\sPM/});
});

it('shows the date with its year', () => {
  expect(renderField(DATE_FIELD).field).toHaveTextContent('Jun 1, 2027');
});

it('outlines a field that has an error', () => {
  expect(renderField({hasError: true}).field).toHaveStyle({
    borderColor: lightTheme.colors.danger,
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  function openDialog(fieldOptions = {}) {
    const {field, onChange} = renderField(fieldOptions);
    fireEvent.press(field);
    return {
      onChange,
      dialogOptions: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0],
    };
  }

  it('opens the time dialog at the current value, and changes nothing yet', () => {
    const {dialogOptions, onChange} = openDialog();

    expect(dialogOptions).toMatchObject({mode: 'time', is24Hour: false});
    expect(dialogOptions?.value.toTimeString()).toMatch(/^13:30/);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports the picked time as HH:MM', () => {
    const {dialogOptions, onChange} = openDialog();

    dialogOptions?.onValueChange?.(PICKER_EVENT, new Date(2025, 0, 15, 0, 5));

    expect(onChange).toHaveBeenCalledWith('00:05');
  });

  it('opens the date dialog at the current value in local time', () => {
    const {dialogOptions} = openDialog(DATE_FIELD);

    expect(dialogOptions).toMatchObject({
      mode: 'date',
      value: new Date(2027, 5, 1),
    });
  });

  it('reports the picked date as YYYY-MM-DD in local time', () => {
    const {dialogOptions, onChange} = openDialog(DATE_FIELD);

    dialogOptions?.onValueChange?.(PICKER_EVENT, new Date(2027, 7, 9, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2027-08-09');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports the time picked on the spinner as HH:MM', async () => {
    const {field, onChange} = renderField();
    fireEvent.press(field);
    await screen.findByRole('button', {name: 'Done'});

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      PICKER_EVENT,
      new Date(2025, 0, 15, 18, 45),
    );

    expect(onChange).toHaveBeenCalledWith('18:45');
  });

  it('closes the sheet on Done without a change', async () => {
    const {field, onChange} = renderField();
    fireEvent.press(field);

    fireEvent.press(await screen.findByRole('button', {name: 'Done'}));

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
  });
});
