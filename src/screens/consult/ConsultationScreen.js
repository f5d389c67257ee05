import {
  QueryState,
  Screen,
  Skeleton,
  SkeletonCard,
} from '../../components/common';
import ComplaintCard from '../../components/consult/ComplaintCard';
import ConsultationStatus from '../../components/consult/ConsultationStatus';
import { useConsultation } from '../../hooks/useConsultations';
import { radii } from '../../theme';
import ConsultationChat from './ConsultationChat';
import UnpaidConsultation from './UnpaidConsultation';

const ConsultationSkeleton = () => (
  <>
    <SkeletonCard />
    <Skeleton width="30%" height={24} radius={radii.full} />
    <Skeleton width="85%" height={110} radius={radii.card} />
  </>
);

const ConsultationScreen = ({ route }) => {
  const { consultationId, paymentState } = route.params;
  const query = useConsultation(consultationId);
  const consultation = query.data;

  if (consultation?.state === 'unpaid') {
    return (
      <UnpaidConsultation
        key={consultationId}
        consultation={consultation}
        paymentState={paymentState}
      />
    );
  }
  if (consultation?.paidAt) {
    return (
      <ConsultationChat key={consultationId} consultation={consultation} />
    );
  }
  return (
    <Screen title={consultation ? 'Request' : 'Consultation'}>
      <QueryState
        query={query}
        skeleton={<ConsultationSkeleton />}
        errorTitle="We couldn’t load this consultation"
      >
        {cancelled => (
          <>
            <ComplaintCard consultation={cancelled} />
            <ConsultationStatus consultation={cancelled} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ConsultationScreen;
