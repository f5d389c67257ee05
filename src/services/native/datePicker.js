import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createPickerRequests } from '../createPickerRequests';
import DatePickerSheet from './DatePickerSheet';

/** @import {DatePicker} from '../interfaces' */

const openAndroidDialog = (mode, options) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      mode,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

const createAndroidPicker = () => ({
  pickDate: options => openAndroidDialog('date', options),
  pickTime: options => openAndroidDialog('time', options),
  Host: () => null,
});

// iOS provides only an inline control, so Host presents it in a sheet.
const createIosPicker = () => {
  const { pickDate, pickTime, useRequest } = createPickerRequests();
  const Host = () => {
    const request = useRequest();
    return request && <DatePickerSheet key={request.id} request={request} />;
  };
  return { pickDate, pickTime, Host };
};

/** @returns {DatePicker} The system's date and time pickers. */
export const createDatePicker = () =>
  Platform.OS === 'android' ? createAndroidPicker() : createIosPicker();
