// The bottom sheet around the iOS date and time wheels.
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const DatePickerSheet = ({ request }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(request.value);
  const handleCancel = () => request.resolve(null);

  return (
    <Modal transparent animationType="fade" onRequestClose={handleCancel}>
      <Pressable
        accessible={false}
        onPress={handleCancel}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <View
        onAccessibilityEscape={handleCancel}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.actions}>
          <Button labelStyle={styles.actionLabel} onPress={handleCancel}>
            Cancel
          </Button>
          <Button
            mode="contained"
            labelStyle={styles.actionLabel}
            onPress={() => request.resolve(value)}
          >
            Done
          </Button>
        </View>
        <DateTimePicker
          testID="date-picker-wheels"
          display="spinner"
          themeVariant="light"
          mode={request.mode}
          value={value}
          minimumDate={request.minimumDate}
          maximumDate={request.maximumDate}
          onValueChange={(_event, date) => setValue(date)}
          style={styles.wheels}
        />
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 16,
  },
  actionLabel: { fontSize: 17, lineHeight: 28 },
  wheels: { alignSelf: 'center' },
});

export default DatePickerSheet;
