import { DATE_FORMAT } from '@featherline/contract/formatting/dates';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type RefObject, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../domain/deviceAdapters';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The picker works in the phone's zone. Noon exists on every date, whereas daylight saving can skip midnight. */
function convertToLocalNoon(date: string): Date {
  return moment(`${date}T12:00`).toDate();
}

function formatLocalDate(date: Date): string {
  return moment(date).format(DATE_FORMAT);
}

function getPickerDates({
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): PickerDates {
  return {
    value: convertToLocalNoon(value),
    minimumDate: minimumDate ? convertToLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? convertToLocalNoon(maximumDate) : undefined,
  };
}

/** Lets an effect that runs only on mount read the current props. */
function useLatestProps(props: DatePickerProps): RefObject<DatePickerProps> {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  return propsRef;
}

/** Uses the imperative API, because the library's component resets the dialog whenever a callback prop changes. */
function AndroidDateDialog(props: DatePickerProps): null {
  const propsRef = useLatestProps(props);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(propsRef.current),
      mode: 'date',
      onDismiss: () => propsRef.current.onClose(),
      onValueChange(_event, date) {
        propsRef.current.onClose();
        propsRef.current.onChange(formatLocalDate(date));
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [propsRef]);

  return null;
}

function IosDateSpinner(props: DatePickerProps): React.JSX.Element {
  const propsRef = useLatestProps(props);

  // The spinner reports only changes, so the date that it opens on could not otherwise be chosen.
  useEffect(() => {
    propsRef.current.onChange(propsRef.current.value);
  }, [propsRef]);

  return (
    <DateTimePicker
      {...getPickerDates(props)}
      mode="date"
      display="spinner"
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(formatLocalDate(date))}
    />
  );
}

export function NativeDatePicker(props: DatePickerProps): React.JSX.Element {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <IosDateSpinner {...props} />
  );
}
