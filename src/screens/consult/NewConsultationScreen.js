import { EmptyState, QueryState, Screen } from '../../components/common';
import { useDoctor } from '../../hooks/useDoctors';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import NewConsultationForm from './NewConsultationForm';

const TITLE = 'New consultation';

const NewConsultationScreen = ({ route }) => {
  const { doctorId, complaint = '' } = route.params;
  const openRoute = useOpenRoute();
  const doctorQuery = useDoctor(doctorId);

  if (doctorQuery.data?.isAvailable) {
    return (
      <NewConsultationForm
        key={`${doctorId}:${complaint}`}
        title={TITLE}
        doctor={doctorQuery.data}
        initialComplaint={complaint}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryState query={doctorQuery} errorTitle="We couldn’t load this doctor">
        {doctor => (
          <EmptyState
            icon="doctor"
            title={`${doctor.name} is no longer available`}
            message="Another doctor can help you, and can see your health summary."
            actionLabel="Choose a doctor"
            onAction={() => openRoute('Consult')}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default NewConsultationScreen;
