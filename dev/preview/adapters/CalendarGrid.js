// One month of selectable days, with month and year navigation.
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const DayCell = ({ day, isSelected, isDisabled, onPress }) => {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={day.format('D MMMM YYYY')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isDisabled && styles.disabled,
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text style={[styles.day, isSelected && { color: colors.onPrimary }]}>
        {day.date()}
      </Text>
    </Pressable>
  );
};

const CalendarGrid = ({ value, minimumDate, maximumDate, onChange }) => {
  const [month, setMonth] = useState(value.date(1));
  const leadingCellCount = (month.day() + 6) % 7;
  const days = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.date(index + 1),
  );

  const isOutOfRange = (day, unit) =>
    Boolean(minimumDate && day.isBefore(minimumDate, unit)) ||
    Boolean(maximumDate && day.isAfter(maximumDate, unit));

  const renderArrow = (icon, label, monthCount) => (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      disabled={isOutOfRange(month.add(monthCount, 'month'), 'month')}
      onPress={() => setMonth(month.add(monthCount, 'month'))}
      style={styles.arrow}
    />
  );

  return (
    <View style={styles.container}>
      <View style={styles.navigation}>
        {renderArrow('chevron-double-left', 'Previous year', -12)}
        {renderArrow('chevron-left', 'Previous month', -1)}
        <Text style={styles.month}>{month.format('MMM YYYY')}</Text>
        {renderArrow('chevron-right', 'Next month', 1)}
        {renderArrow('chevron-double-right', 'Next year', 12)}
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map(label => (
          <View key={label} style={styles.cell}>
            <Text style={styles.weekday}>{label}</Text>
          </View>
        ))}
        {Array.from({ length: leadingCellCount }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {days.map(day => (
          <DayCell
            key={day.format('YYYY-MM-DD')}
            day={day}
            isSelected={day.isSame(value, 'day')}
            isDisabled={isOutOfRange(day, 'day')}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: 12, paddingTop: 8 },
  navigation: { flexDirection: 'row', alignItems: 'center' },
  arrow: { margin: 0 },
  month: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '700' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
  },
  disabled: { opacity: 0.3 },
  weekday: { fontSize: 13, fontWeight: '700' },
  day: { fontSize: 16 },
});

export default CalendarGrid;
