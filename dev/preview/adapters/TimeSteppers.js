// Hour, minute and am/pm columns. The time wraps within the value's date.
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

const MINUTES_PER_DAY = 24 * 60;
const COLUMNS = [
  { name: 'hour', format: 'h', stepMinutes: 60 },
  { name: 'minute', format: 'mm', stepMinutes: 5 },
  { name: 'half of the day', format: 'a', stepMinutes: 12 * 60 },
];

const addMinutes = (value, minuteCount) => {
  const sum = value.hour() * 60 + value.minute() + minuteCount;
  const minuteOfDay = (sum + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return value.hour(Math.floor(minuteOfDay / 60)).minute(minuteOfDay % 60);
};

const TimeSteppers = ({ value, onChange }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {COLUMNS.map(({ name, format, stepMinutes }) => (
        <View key={name} style={styles.column}>
          <IconButton
            icon="chevron-up"
            size={32}
            accessibilityLabel={`Next ${name}`}
            onPress={() => onChange(addMinutes(value, stepMinutes))}
          />
          <Text style={[styles.digits, { backgroundColor: colors.background }]}>
            {value.format(format)}
          </Text>
          <IconButton
            icon="chevron-down"
            size={32}
            accessibilityLabel={`Previous ${name}`}
            onPress={() => onChange(addMinutes(value, -stepMinutes))}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: 24, paddingTop: 8 },
  column: { flex: 1, alignItems: 'center' },
  digits: {
    alignSelf: 'stretch',
    paddingVertical: 12,
    borderRadius: 16,
    textAlign: 'center',
    fontSize: 32,
    lineHeight: 42,
    fontWeight: '700',
  },
});

export default TimeSteppers;
