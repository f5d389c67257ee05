import { StyleSheet, View } from 'react-native';
import { formatNumber, MEASURES } from '../../content/measures';
import { listReportRows } from '../../content/reports';
import { getMeasureColor } from '../../content/trends';
import { spacing, useDisplay } from '../../theme';
import { AppText, ListRow, RowGroup } from '../common';
import MetricValue from '../home/MetricValue';
import NoteLine from '../vitals/NoteLine';

// The width of a row's icon badge and the gap after it.
const ICON_COLUMN_WIDTH = 56;

const StatisticsRow = ({ row }) => {
  const { isNarrow, isSmallPhone } = useDisplay();
  // On a small phone, or with large text, the title and the value need the icon's width.
  const hasIcon = !isSmallPhone && !isNarrow;
  const { kind, unit, avg, secondaryAvg, isAverage, spread, change } = row;
  const { title, icon, tone } = MEASURES[kind];
  const number = formatNumber(avg, unit, secondaryAvg);
  return (
    <View accessible>
      <ListRow
        icon={hasIcon ? icon : undefined}
        tone={tone}
        title={title}
        subtitle={spread}
        value={
          <View style={isNarrow ? styles.inlineValue : styles.stackedValue}>
            <MetricValue
              variant="headline"
              text={unit === 'min' ? number : `${number} ${unit}`}
            />
            {isAverage && <AppText variant="caption">average</AppText>}
          </View>
        }
      />
      {change && (
        <View style={[styles.change, hasIcon && styles.indented]}>
          <NoteLine
            {...change}
            variant="caption"
            color={getMeasureColor(kind)}
          />
        </View>
      )}
    </View>
  );
};

const ReportStatistics = ({ report }) => (
  <RowGroup>
    {listReportRows(report).map(row => (
      <StatisticsRow key={row.kind} row={row} />
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  stackedValue: { alignItems: 'flex-end' },
  inlineValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
  change: { marginTop: -spacing.sm, paddingBottom: spacing.md },
  indented: { paddingLeft: ICON_COLUMN_WIDTH },
});

export default ReportStatistics;
