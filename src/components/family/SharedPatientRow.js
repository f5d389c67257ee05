import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { Avatar, ListRow, StatusPill } from '../common';
import { describeSharedPatient } from './describeSharedPatient';

/** @param {{patient: import('../../api/schema').SharedPatient}} props */
const SharedPatientRow = ({ patient }) => {
  const navigation = useNavigation();
  const { status, detail } = describeSharedPatient(patient, useNow());
  return (
    <ListRow
      leading={<Avatar name={patient.name} size={48} />}
      title={patient.name}
      subtitle={detail}
      onPress={() =>
        navigation.navigate('SharedPatient', { ownerId: patient.ownerId })
      }
    >
      {status && <StatusPill {...status} />}
    </ListRow>
  );
};

export default SharedPatientRow;
