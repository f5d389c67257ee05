import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatAge, formatTime } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import {
  AppText,
  Avatar,
  callPhone,
  IconButton,
  ListRow,
  RowGroup,
} from '../common';

const describeRing = ({ name, vitals, timeZone }, now) => {
  if (!vitals) {
    return name;
  }
  if (!vitals.ring) {
    return 'No ring paired yet';
  }
  return vitals.ring.lastSyncAt
    ? `Ring synced ${formatAge(vitals.ring.lastSyncAt, timeZone, now)}`
    : 'Ring not synced yet';
};

/** @param {{home: import('../../api/schema').SharedHome}} props */
const PatientContactCard = ({ home }) => {
  const now = useNow();
  const firstName = getFirstName(home.name);
  const patientTime = formatTime(now, home.timeZone);
  const isInOtherZone = patientTime !== formatTime(now);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={home.name} />}
        title={describeRing(home, now)}
        action={
          <IconButton
            icon="phone"
            variant="primary"
            label={`Call ${firstName}`}
            onPress={() => callPhone(home.phone)}
          />
        }
      />
      {isInOtherZone && (
        <AppText variant="caption" style={styles.timeNote}>
          {`It is ${patientTime} for ${firstName}. All times here are ${firstName}’s.`}
        </AppText>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ timeNote: { paddingVertical: spacing.md } });

export default PatientContactCard;
