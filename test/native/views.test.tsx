import './support/mock-libraries';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import type { DateTimePickerProps } from '../../src/device/date-time-picker';
import { DateTimePicker } from '../../src/device/native/date-time-picker/DateTimePicker';
import { PdfView } from '../../src/device/native/PdfView';
import { getLastArguments, setPlatform } from './support/mock-controls';

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

const props: DateTimePickerProps = {
  mode: 'date',
  value: '2027-02-08',
  language: 'en',
  colorScheme: 'dark',
  labels: { title: 'Date', confirm: 'Done', cancel: 'Cancel' },
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

describe('DateTimePicker on Android', () => {
  setPlatform('android');

  const getDialogOptions = () =>
    getLastArguments(DateTimePickerAndroid.open)[0];

  it('returns the picked calendar date', () => {
    render(<DateTimePicker {...props} />);

    getDialogOptions().onValueChange?.(CHANGE_EVENT, new Date(2027, 2, 5));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-05');
  });

  it("picks a time independently of the phone's time zone", () => {
    render(<DateTimePicker {...props} mode="time" value="02:30" />);
    const { value, timeZoneName, onValueChange } = getDialogOptions();

    onValueChange?.(CHANGE_EVENT, value);

    expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe(
      '02:30:00',
    );
    expect(props.onConfirm).toHaveBeenCalledWith('02:30');
  });

  it('calls the latest callback without reopening the dialog', () => {
    const onDismiss = jest.fn();
    render(<DateTimePicker {...props} />);
    screen.rerender(<DateTimePicker {...props} onDismiss={onDismiss} />);

    getDialogOptions().onDismiss?.();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when unmounted', () => {
    render(<DateTimePicker {...props} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('DateTimePicker on iOS', () => {
  setPlatform('ios');

  function pressButton(name: string) {
    fireEvent.press(screen.getByRole('button', { name }));
  }

  it('returns the selection only when it is confirmed', () => {
    render(<DateTimePicker {...props} />);

    fireEvent(
      screen.getByLabelText('Date'),
      'valueChange',
      CHANGE_EVENT,
      new Date(2027, 2, 5),
    );
    expect(props.onConfirm).not.toHaveBeenCalled();
    pressButton('Done');
    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-05');
  });

  it('clamps an initial value that is out of range', () => {
    render(<DateTimePicker {...props} maximumDate="2009-02-08" />);

    pressButton('Done');

    expect(props.onConfirm).toHaveBeenCalledWith('2009-02-08');
  });

  it('is dismissed by its cancel button', () => {
    render(<DateTimePicker {...props} />);

    pressButton('Cancel');

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('PdfView', () => {
  it('shows a local file without trusting all certificates', () => {
    render(
      <PdfView
        uri="file:///payslip.pdf"
        accessibilityLabel="Payslip"
        onError={jest.fn()}
      />,
    );

    expect(screen.UNSAFE_getByType(Pdf).props).toMatchObject({
      source: { uri: 'file:///payslip.pdf' },
      trustAllCerts: false,
    });
  });
});
