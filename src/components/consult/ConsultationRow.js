import { StyleSheet, View } from 'react-native';
import { CONSULTATION_STATES } from '../../content/consultations';
import { colors, spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { AppText, Avatar, ListRow, StatusPill } from '../common';

const ConsultationRow = ({ consultation, onPress }) => {
  const { complaint, doctor, hasUnread, openedAt, state } = consultation;
  return (
    <ListRow
      leading={<Avatar name={doctor.name} />}
      title={doctor.name}
      subtitle={formatDay(openedAt)}
      onPress={onPress}
    >
      <AppText variant="caption" color={colors.text} numberOfLines={2}>
        {complaint}
      </AppText>
      <View style={styles.pills}>
        <StatusPill {...CONSULTATION_STATES[state]} />
        {hasUnread && (
          <StatusPill label="Unread" icon="circle-medium" tone="danger" />
        )}
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});

export default ConsultationRow;
