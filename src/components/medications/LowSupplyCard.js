import { StyleSheet } from 'react-native';
import { DOSE_UNITS, formatRunOut } from '../../content/medications';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { colors, spacing, useDisplay } from '../../theme';
import { getDaysLeft } from '../../utils/doses';
import { formatCount } from '../../utils/text';
import { AppText, Card, ListRow } from '../common';
import RenewButton from './RenewButton';
import SupplyBar from './SupplyBar';

const LowSupplyCard = ({ medication, now }) => {
  const openRoute = useOpenRoute();
  const { isCompact } = useDisplay();
  return (
    <Card style={styles.card}>
      <ListRow
        icon={!isCompact && DOSE_UNITS[medication.unit].icon}
        tone="heartRate"
        title={medication.name}
        subtitle={formatRunOut(medication, now)}
        value={
          <AppText variant="label" color={colors.accentText}>
            {formatCount(getDaysLeft(medication, now), 'day')}
          </AppText>
        }
        showChevron={false}
        onPress={() =>
          openRoute('MedicationDetail', { medicationId: medication.id })
        }
        style={styles.row}
      />
      <SupplyBar medication={medication} now={now} />
      <RenewButton medication={medication} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { paddingVertical: 0 },
});

export default LowSupplyCard;
