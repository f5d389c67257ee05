import { useState } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SectionTitle,
  SkeletonRows,
} from '../../components/common';
import AreaPicker from '../../components/consult/AreaPicker';
import CurrentConsultationCard from '../../components/consult/CurrentConsultationCard';
import DoctorCard from '../../components/consult/DoctorCard';
import { GENERAL_AREA, suggestArea } from '../../content/consultations';
import { useCurrentConsultations } from '../../hooks/useConsultations';
import { useDoctors } from '../../hooks/useDoctors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';

const MAX_CURRENT_COUNT = 3;

const ConsultScreen = ({ navigation }) => {
  const isOnline = useIsOnline();
  const { conditions } = useProfile();
  const [area, setArea] = useState(() => suggestArea(conditions));
  const doctorsQuery = useDoctors(area.value);
  const current = useCurrentConsultations();

  const renderDoctors = doctors =>
    doctors.length === 0 ? (
      <EmptyState
        icon="doctor"
        title="No doctors here yet"
        message="Please choose another subject above."
        actionLabel={area !== GENERAL_AREA && 'See general doctors'}
        onAction={() => setArea(GENERAL_AREA)}
      />
    ) : (
      doctors.map(doctor => (
        <DoctorCard
          key={doctor.id}
          doctor={doctor}
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('NewConsultation', { doctorId: doctor.id })
          }
        />
      ))
    );

  return (
    <Screen
      variant="tab"
      title="Consult"
      offlineMessage="You can start a consultation when you’re back online."
      onRefresh={() => Promise.all([doctorsQuery.refetch(), current.refetch()])}
      actions={
        <IconButton
          icon="history"
          label="My consultations"
          onPress={() => navigation.navigate('Consultations')}
        />
      }
    >
      {current.consultations.slice(0, MAX_CURRENT_COUNT).map(consultation => (
        <CurrentConsultationCard
          key={consultation.id}
          consultation={consultation}
          onPress={() =>
            navigation.navigate('Consultation', {
              consultationId: consultation.id,
            })
          }
        />
      ))}
      <SectionTitle>What is it about?</SectionTitle>
      <AreaPicker value={area} onChange={setArea} />
      <SectionTitle>{area.listTitle}</SectionTitle>
      <QueryState
        query={doctorsQuery}
        skeleton={<SkeletonRows count={2} />}
        errorTitle="We couldn’t load the doctors"
      >
        {renderDoctors}
      </QueryState>
      {doctorsQuery.hasNextPage && (
        <Button
          variant="outline"
          label="Show more doctors"
          loading={doctorsQuery.isFetchingNextPage}
          onPress={doctorsQuery.fetchNextPage}
        />
      )}
    </Screen>
  );
};

export default ConsultScreen;
