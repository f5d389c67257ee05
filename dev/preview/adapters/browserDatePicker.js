import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Modal, Portal, Text, useTheme } from 'react-native-paper';
import dayjs from 'dayjs';
import { createPickerRequests } from '../../../src/services/createPickerRequests';
import CalendarGrid from './CalendarGrid';
import TimeSteppers from './TimeSteppers';

/** @import {DatePicker} from '../../../src/services/interfaces' */

const MODES = {
  date: {
    title: 'Choose a date',
    format: 'ddd, D MMM YYYY',
    Body: CalendarGrid,
  },
  time: { title: 'Choose a time', format: 'h:mm a', Body: TimeSteppers },
};

const PickerDialog = ({ request }) => {
  const { colors } = useTheme();
  const [value, setValue] = useState(dayjs(request.value));
  const { title, format, Body } = MODES[request.mode];
  const handleCancel = () => request.resolve(null);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={handleCancel}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.surface },
        ]}
      >
        <View role="dialog" aria-label={title}>
          <View style={[styles.header, { backgroundColor: colors.primary }]}>
            <Text style={[styles.title, { color: colors.onPrimary }]}>
              {title}
            </Text>
            <Text style={[styles.value, { color: colors.onPrimary }]}>
              {value.format(format)}
            </Text>
          </View>
          <Body
            value={value}
            minimumDate={request.minimumDate}
            maximumDate={request.maximumDate}
            onChange={setValue}
          />
          <View style={styles.actions}>
            <Button labelStyle={styles.actionLabel} onPress={handleCancel}>
              Cancel
            </Button>
            <Button
              mode="contained"
              labelStyle={styles.actionLabel}
              onPress={() => request.resolve(value.toDate())}
            >
              Done
            </Button>
          </View>
        </View>
      </Modal>
    </Portal>
  );
};

/** @returns {DatePicker} A dialog that stands in for the system's pickers. */
export const createBrowserDatePicker = () => {
  const { pickDate, pickTime, useRequest } = createPickerRequests();
  const Host = () => {
    const request = useRequest();
    return request && <PickerDialog key={request.id} request={request} />;
  };
  return { pickDate, pickTime, Host };
};

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 352,
    borderRadius: 24,
    overflow: 'hidden',
  },
  header: { paddingHorizontal: 24, paddingVertical: 16 },
  title: { fontSize: 14, lineHeight: 19 },
  value: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
  },
  actionLabel: { fontSize: 17, lineHeight: 28 },
});
