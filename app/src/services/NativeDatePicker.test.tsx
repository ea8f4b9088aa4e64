import { fireEvent, render, screen } from '@testing-library/react-native';
import { dialogState } from '../../test/nativeMocks/dateTimePicker';
import { setPlatform } from '../../test/nativeMocks/platform';
import type { DatePickerProps } from '../domain/deviceAdapters';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('../../test/nativeMocks/dateTimePicker'),
);

const expectedDates = {
  value: new Date(1995, 0, 1, 12),
  minimumDate: new Date(1900, 0, 1, 12),
  maximumDate: new Date(2030, 4, 31, 12),
};
const chosenDate = new Date(1988, 2, 9, 23, 30);
const changeEvent = {
  nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 0 },
};

function createProps(): DatePickerProps {
  return {
    value: '1995-01-01',
    minimumDate: '1900-01-01',
    maximumDate: '2030-05-31',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function renderPicker() {
  const props = createProps();
  render(<NativeDatePicker {...props} />);
  return props;
}

function rerenderPicker() {
  const props = createProps();
  screen.rerender(<NativeDatePicker {...props} />);
  return props;
}

describe('on android', () => {
  beforeEach(() => setPlatform('android'));

  test('opens the dialog with each date at local noon', () => {
    renderPicker();

    expect(dialogState.props).toMatchObject(expectedDates);
  });

  test('closes with the confirmed local date', () => {
    const { onChange, onClose } = renderPicker();

    dialogState.props?.onValueChange?.(changeEvent, chosenDate);

    expect(onChange).toHaveBeenCalledWith('1988-03-09');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes with no date when the dialog is cancelled', () => {
    const { onChange, onClose } = renderPicker();

    dialogState.props?.onDismiss?.();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reset the dialog when the parent renders again', () => {
    renderPicker();

    rerenderPicker();

    expect(dialogState.openCount).toBe(1);
  });

  test('calls the callback of the latest render', () => {
    renderPicker();
    const { onChange } = rerenderPicker();

    dialogState.props?.onValueChange?.(changeEvent, chosenDate);

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(dialogState.props).toBeNull();
  });
});

describe('on ios', () => {
  beforeEach(() => setPlatform('ios'));

  test('shows the spinner with each date at local noon', () => {
    renderPicker();

    expect(screen.getByTestId('spinner').props).toMatchObject(expectedDates);
  });

  test('chooses the date that the spinner opens on', () => {
    const { onChange } = renderPicker();

    expect(onChange).toHaveBeenCalledWith('1995-01-01');
  });

  test('reports no date when the parent renders again', () => {
    renderPicker();

    const { onChange } = rerenderPicker();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('stays open while it reports a changed local date', () => {
    const { onChange, onClose } = renderPicker();

    fireEvent(
      screen.getByTestId('spinner'),
      'valueChange',
      changeEvent,
      chosenDate,
    );

    expect(onChange).toHaveBeenLastCalledWith('1988-03-09');
    expect(onClose).not.toHaveBeenCalled();
  });
});
