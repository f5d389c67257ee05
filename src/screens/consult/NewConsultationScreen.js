import {
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import { useDoctor } from '../../hooks/useDoctors';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { radii } from '../../theme';
import NewConsultationForm from './NewConsultationForm';

const TITLE = 'Ask a doctor';

const FormSkeleton = () => (
  <>
    <SkeletonRows count={1} />
    <Skeleton width="60%" height={22} />
    <Skeleton height={120} radius={radii.control} />
    <SkeletonRows count={3} />
  </>
);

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
      <QueryState
        query={doctorQuery}
        skeleton={<FormSkeleton />}
        errorTitle="We couldn’t load this doctor"
      >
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
