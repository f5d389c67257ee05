import { useNavigation } from '@react-navigation/native';
import { useConsultations } from '../../hooks/useConsultations';
import { Button, Notice } from '../common';

/** Warns before a second fee, when a paid consultation with `doctor` is still open. */
const OngoingConsultationNotice = ({ doctor }) => {
  const navigation = useNavigation();
  const consultation = useConsultations({ isOngoing: true }).data?.find(
    ({ doctorId, paidAt }) => doctorId === doctor.id && paidAt,
  );
  return consultation ? (
    <Notice
      title="Your chat is still open"
      message={`You can write to ${doctor.name} there, without paying again.`}
    >
      <Button
        compact
        variant="outline"
        label="Go to it"
        aria-label="Go to it: the open consultation"
        onPress={() =>
          navigation.navigate('Consultation', {
            consultationId: consultation.id,
          })
        }
      />
    </Notice>
  ) : null;
};

export default OngoingConsultationNotice;
