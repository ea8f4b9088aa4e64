import type {
  AndroidNativeProps,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';

export const dialogState = {
  /** The props of the open Android dialog. */
  props: null as AndroidNativeProps | null,
  /** Each call of `open` resets the dialog's selection. */
  openCount: 0,
};

beforeEach(() => {
  dialogState.props = null;
  dialogState.openCount = 0;
});

export const DateTimePickerAndroid = {
  open(props: AndroidNativeProps) {
    dialogState.props = props;
    dialogState.openCount += 1;
  },

  async dismiss() {
    dialogState.props = null;
  },
};

/** Replaces @react-native-community/datetimepicker. */
export default function DateTimePicker(
  props: AndroidNativeProps & IOSNativeProps,
) {
  useEffect(() => {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(props);
    }
  }, [props]);

  return Platform.OS === 'ios' && <View testID="spinner" {...props} />;
}
