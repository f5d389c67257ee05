import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getMeasureColor,
  listLegendItems,
  listTrendNotes,
} from '../../content/trends';
import { colors, radii, spacing } from '../../theme';
import ChartLegend from '../charts/ChartLegend';
import { AppText, Icon, Touchable } from '../common';
import NoteLine from './NoteLine';

/** What the trend means in words, and a legend that opens on request. */
const TrendNotes = ({ trend, today }) => {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const notes = listTrendNotes(trend, today);

  return (
    <View>
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map(note => (
            <NoteLine
              key={note.icon}
              {...note}
              color={getMeasureColor(trend.kind)}
            />
          ))}
        </View>
      )}
      <Touchable
        aria-expanded={isLegendOpen}
        onPress={() => setIsLegendOpen(!isLegendOpen)}
        style={[styles.toggle, !isLegendOpen && styles.closedToggle]}
      >
        <AppText weight="medium" color={colors.primary} style={styles.label}>
          How to read this chart
        </AppText>
        <Icon
          name={isLegendOpen ? 'chevron-up' : 'chevron-down'}
          color={colors.primary}
        />
      </Touchable>
      {isLegendOpen && <ChartLegend items={listLegendItems(trend)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  closedToggle: { marginBottom: -spacing.md },
  label: { flex: 1, paddingVertical: spacing.sm },
});

export default TrendNotes;
