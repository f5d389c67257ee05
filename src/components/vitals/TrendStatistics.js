import { StyleSheet, View } from 'react-native';
import { formatNumber, formatValue } from '../../content/measures';
import { getMeasureColor } from '../../content/trends';
import { spacing, useDisplay } from '../../theme';
import { AppText } from '../common';

const MAX_SHORT_TEXT_LENGTH = 5;
const LONG_COLUMNS_MIN_WIDTH = 360;

const formatSpan = ({ min, max }) =>
  min === max ? String(min) : `${min}–${max}`;

const listCells = ({ kind, unit, stats, secondaryStats }) => {
  const averageLabel = kind === 'sleep' ? 'Average' : `Average ${unit}`;
  const average = {
    label: averageLabel,
    text: formatNumber(stats.avg, unit, secondaryStats?.avg),
    color: getMeasureColor(kind),
  };
  if (stats.count === 1) {
    const label = kind === 'sleep' ? 'One night' : 'One reading';
    const text = formatValue(stats.avg, unit, secondaryStats?.avg);
    return [{ ...average, label, text }];
  }
  if (secondaryStats) {
    return [
      { label: 'Top range', text: formatSpan(stats) },
      average,
      { label: 'Bottom range', text: formatSpan(secondaryStats) },
    ];
  }
  const [minLabel, maxLabel] =
    kind === 'sleep' ? ['Shortest', 'Longest'] : ['Lowest', 'Highest'];
  return [
    { label: minLabel, text: formatNumber(stats.min, unit) },
    average,
    { label: maxLabel, text: formatNumber(stats.max, unit) },
  ];
};

/** The lowest, average and highest value: three columns, or three rows when narrow. */
const TrendStatistics = ({ trend }) => {
  const display = useDisplay();
  const cells = listCells(trend);
  const hasLongText =
    cells.length > 1 &&
    cells.some(({ text }) => text.length > MAX_SHORT_TEXT_LENGTH);
  const isNarrow =
    display.isNarrow || (hasLongText && display.width < LONG_COLUMNS_MIN_WIDTH);
  return (
    <View style={!isNarrow && styles.columns}>
      {cells.map(({ label, text, color }) => (
        <View
          key={label}
          accessible
          style={isNarrow ? styles.row : styles.column}
        >
          <AppText variant="caption" align={isNarrow ? 'left' : 'center'}>
            {label}
          </AppText>
          <AppText
            variant={hasLongText ? 'label' : 'headline'}
            weight="bold"
            align="center"
            color={color}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingVertical: spacing.xs },
  column: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: 2,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

export default TrendStatistics;
