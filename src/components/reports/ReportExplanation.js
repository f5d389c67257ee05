import { StyleSheet, View } from 'react-native';
import {
  EXPLANATION_UNAVAILABLE,
  listExplanationParagraphs,
} from '../../content/reports';
import { spacing } from '../../theme';
import { AppText, Card, ListRow, RowGroup, StatusPill } from '../common';

/** The AI text, which addresses the patient. `patientName` is given when a relative reads it. */
const ReportExplanation = ({ report, patientName }) =>
  report.aiText ? (
    <Card>
      <View style={styles.header}>
        <AppText variant="label" role="heading" style={styles.title}>
          {patientName ? `What ${patientName} was told` : 'What this means'}
        </AppText>
        <StatusPill label="AI" icon="creation" tone="sleep" />
      </View>
      {listExplanationParagraphs(report).map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
    </Card>
  ) : (
    <RowGroup>
      <ListRow
        icon="text-box-remove-outline"
        tone="neutral"
        title={EXPLANATION_UNAVAILABLE}
        subtitle={`The numbers above are complete.${report.isExplanationPending ? ' We’ll try again soon.' : ''}`}
      />
    </RowGroup>
  );

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});

export default ReportExplanation;
