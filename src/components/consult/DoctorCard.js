import { StyleSheet } from 'react-native';
import { useFormatMoney } from '../../hooks/useConfig';
import { spacing, useDisplay } from '../../theme';
import { Avatar, ListRow, RowGroup, StatusPill } from '../common';

const ONLINE_STATUS = {
  label: 'Online now',
  icon: 'circle-medium',
  tone: 'primary',
};
const OFFLINE_STATUS = {
  label: 'Replies within 24 h',
  icon: 'clock-outline',
  tone: 'accent',
};

/** A doctor's name, title, online state and fee. Other props go to `ListRow`. */
const DoctorCard = ({ doctor, ...rowProps }) => {
  const formatMoney = useFormatMoney();
  const { isNarrow } = useDisplay();
  const status = doctor.online ? ONLINE_STATUS : OFFLINE_STATUS;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={doctor.name} tone={status.tone} />}
        title={doctor.name}
        subtitle={doctor.title}
        value={formatMoney(doctor.fee)}
        showChevron={isNarrow && Boolean(rowProps.onPress)}
        {...rowProps}
      >
        {doctor.isAvailable && <StatusPill {...status} style={styles.status} />}
      </ListRow>
    </RowGroup>
  );
};

const styles = StyleSheet.create({ status: { marginTop: spacing.xs } });

export default DoctorCard;
