import { StyleSheet } from 'react-native';
import { useFormatMoney } from '../../hooks/useConfig';
import { spacing, useDisplay } from '../../theme';
import { AppText, Avatar, ListRow, RowGroup, StatusPill } from '../common';

const ONLINE_STATUS = {
  label: 'Online now',
  icon: 'circle-medium',
  tone: 'primary',
};
const OFFLINE_STATUS = {
  label: 'Replies within 24 h',
  compactLabel: 'Replies in 24 h',
  icon: 'clock-outline',
  tone: 'accent',
};

/** A doctor's name, title, online state and fee. Other props go to `ListRow`. */
const DoctorCard = ({ doctor, ...rowProps }) => {
  const formatMoney = useFormatMoney();
  const { isCompact } = useDisplay();
  const status = doctor.online ? ONLINE_STATUS : OFFLINE_STATUS;
  const fee = formatMoney(doctor.fee);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={doctor.name} tone={status.tone} />}
        title={doctor.name}
        subtitle={doctor.title}
        value={isCompact ? undefined : fee}
        showChevron={
          isCompact && Boolean(rowProps.onPress) && !rowProps.disabled
        }
        style={rowProps.disabled && styles.disabled}
        {...rowProps}
      >
        {doctor.isAvailable && (
          <StatusPill
            {...status}
            label={(isCompact && status.compactLabel) || status.label}
            style={styles.detail}
          />
        )}
        {isCompact && (
          <AppText variant="label" style={styles.detail}>
            {fee}
          </AppText>
        )}
      </ListRow>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  disabled: { opacity: 0.7 },
  detail: { marginTop: spacing.xs },
});

export default DoctorCard;
